import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useAppTheme } from '../../context/AppThemeContext';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { useInputStyles } from './useInputStyles';

// maxLength is excluded because it truncates pasted text silently. Schemas enforce limits with a message.
export type TextBoxProps = FieldFrameProps & Omit<TextInputProps, 'maxLength'>;

export function TextBox({
  label,
  isLabelHidden,
  hint,
  error,
  focusRef,
  style,
  ...inputProps
}: TextBoxProps): ReactElement {
  const theme = useAppTheme();
  const inputStyles = useInputStyles();
  return (
    <FieldFrame label={label} isLabelHidden={isLabelHidden} hint={hint} error={error} focusRef={focusRef}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        autoComplete="off"
        importantForAutofill="no"
        keyboardAppearance={theme.colorScheme}
        placeholderTextColor={theme.onSurfaceVariant}
        {...inputProps}
        style={[
          inputStyles.box,
          inputStyles.text,
          inputProps.multiline && styles.multiline,
          Boolean(error) && inputStyles.invalidBox,
          style,
        ]}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ multiline: { minHeight: 112, textAlignVertical: 'top' } });
