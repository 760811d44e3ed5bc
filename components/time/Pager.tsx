/** Round arrows flanking a serif date. Holding an arrow repeats it. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Action, Copy, RoundButton, Row, Tappable } from '@/components/ui';
import { useRepeatingPress } from '@/hooks/useRepeatingPress';

interface Props {
  title: string;
  subtitle?: string;
  backLabel: string;
  forwardLabel: string;
  onStep(direction: 1 | -1): void;
  /** Makes the date a button. */
  edit?: Action;
}

export function Pager({ title, subtitle, backLabel, forwardLabel, onStep, edit }: Props): ReactElement {
  const back = useRepeatingPress(() => onStep(-1));
  const forward = useRepeatingPress(() => onStep(1));
  const text = (
    <>
      <Copy variant="heading" centred aria-live="polite">
        {title}
      </Copy>
      {subtitle !== undefined && (
        <Copy variant="caption" tone={edit ? 'accent' : 'muted'} centred numberOfLines={2}>
          {subtitle}
        </Copy>
      )}
    </>
  );
  return (
    <Row>
      <RoundButton icon="chevron-left" tone="accent" label={backLabel} {...back} />
      {edit ? (
        <Tappable
          aria-label={`${edit.label}: ${title}, ${subtitle}`}
          onPress={edit.onPress}
          style={styles.middle}
        >
          {text}
        </Tappable>
      ) : (
        <View style={styles.middle}>{text}</View>
      )}
      <RoundButton icon="chevron-right" tone="accent" label={forwardLabel} {...forward} />
    </Row>
  );
}

const styles = StyleSheet.create({
  middle: { flex: 1 },
});
