/** A text field: label above, and below it either its error or how its text was read. */
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { colors, fonts, radii, space, textStyles } from '@/theme';

import { RoundButton } from './Buttons';
import { Copy } from './Copy';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';

export interface FieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** An icon stands in for the label, which is then only spoken. */
  icon?: IconName;
  hint?: string;
  error?: string;
  trailing?: ReactNode;
}

export function Field({
  label,
  icon,
  hint,
  error,
  trailing,
  onFocus,
  onBlur,
  ...input
}: FieldProps): ReactElement {
  const [isFocused, setFocused] = useState(false);
  return (
    <Column gap="xs">
      {!icon && (
        <Copy aria-hidden variant="capitals" tone="muted">
          {label}
        </Copy>
      )}
      <View
        style={[
          styles.box,
          icon && styles.withIcon,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} size={18} tone="muted" />}
        <TextInput
          aria-label={label}
          aria-invalid={error !== undefined}
          accessibilityHint={error ?? hint}
          autoCorrect={false}
          autoCapitalize="none"
          autoComplete="off"
          keyboardAppearance="dark"
          disableFullscreenUI
          placeholderTextColor={colors.muted}
          selectionColor={colors.accent}
          {...input}
          style={[styles.input, input.multiline && styles.multiline]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </View>
      {Boolean(error ?? hint) && (
        <Copy variant="caption" tone={error ? 'error' : 'muted'} role={error ? 'alert' : undefined}>
          {error ?? hint}
        </Copy>
      )}
    </Column>
  );
}

interface SearchProps extends Pick<FieldProps, 'label' | 'autoFocus'> {
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchProps): ReactElement {
  const { t } = useTranslation();
  const clear = (
    <RoundButton
      bare
      icon="x"
      tone="muted"
      label={t('common.clear')}
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <Field
      {...props}
      icon="search"
      placeholder={props.label}
      enterKeyHint="search"
      trailing={props.value !== '' && clear}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.control,
  },
  withIcon: { paddingLeft: space.md },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: space.md,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: textStyles.body.fontSize,
    // The box's gold edge shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 120, maxHeight: 240, paddingVertical: space.md, textAlignVertical: 'top' },
});
