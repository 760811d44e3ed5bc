import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { toggled } from '@/core/collections';
import type { SymbolName } from '@/core/wheel/marks';
import { colors, radii, space } from '@/theme';

import type { Action } from './Buttons';
import { Copy } from './Copy';
import { Glyph, Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Tappable } from './Tappable';

interface ChipProps extends Action {
  /** Where the label alone does not say what the chip does. */
  spoken?: string;
  icon?: IconName;
  glyph?: SymbolName;
  /** Makes the chip a choice rather than a button. */
  checked?: boolean;
  disabled?: boolean;
}

export function Chip({
  label,
  spoken = label,
  onPress,
  icon,
  glyph,
  checked,
  disabled,
}: ChipProps): ReactElement {
  const tone = checked ? 'accent' : 'text';
  return (
    <Tappable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-label={spoken}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.chip, checked && styles.checked]}
    >
      {icon && <Icon name={icon} size={15} tone="accent" />}
      {glyph && <Glyph name={glyph} size={15} tone={tone} />}
      <Copy variant="control" tone={tone} style={styles.label}>
        {label}
      </Copy>
    </Tappable>
  );
}

interface ChipSetProps<Option> {
  options: readonly Option[];
  chosen: readonly Option[];
  labelOf(option: NoInfer<Option>): string;
  onChange(chosen: Option[]): void;
}

/** Any number of bodies or aspects, each with its glyph. */
export function ChipSet<Option extends SymbolName>({
  options,
  chosen,
  labelOf,
  onChange,
}: ChipSetProps<Option>): ReactElement {
  return (
    <Row wrap>
      {options.map((option) => (
        <Chip
          key={option}
          glyph={option}
          label={labelOf(option)}
          checked={chosen.includes(option)}
          onPress={() => onChange(toggled(chosen, option))}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs + 2,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.veil,
  },
  checked: { backgroundColor: colors.accentWash, borderColor: colors.accent },
  label: { flexShrink: 1 },
});
