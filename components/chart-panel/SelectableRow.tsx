import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Tappable } from '@/components/ui';
import { useSelection } from '@/contexts/selection';
import type { Selected } from '@/core/wheel/selection';
import { colors, radii, space } from '@/theme';

/** A list draws these rows with its screen, and those below the fold a moment later. */
export const FIRST_ROWS = 7;

interface Props {
  selection: Selected;
  /** The whole row in words. */
  label: string;
  children: ReactNode;
}

/** A row of a list that shares the wheel's selection. */
export function SelectableRow({ selection, label, children }: Props): ReactElement {
  const { isSelected, toggle } = useSelection();
  const isChosen = isSelected(selection);
  return (
    <Tappable
      aria-label={label}
      aria-expanded={isChosen}
      onPress={() => toggle(selection)}
      style={[styles.row, isChosen && styles.chosen]}
    >
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.lg + space.xs,
  },
  chosen: { backgroundColor: colors.accentWash },
  name: { flexGrow: 1, flexShrink: 1 },
});

/** For a row's name: where the figures do not fit beside it, they go below it rather than squeeze it. */
export const rowName = styles.name;
