import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useTheme } from '../theme/useTheme';

export interface InputProps extends TextInputProps {
  /** Monospace, with the keyboard's corrections off. */
  mono?: boolean;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

const VERBATIM: TextInputProps = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false };

export function Input({ mono, invalid, style, ...rest }: InputProps): ReactElement {
  const { colors } = useTheme();
  return (
    <TextInput
      autoComplete="off"
      // Android's full-screen editor, in landscape, would cover Stop.
      disableFullscreenUI
      placeholderTextColor={colors.muted}
      cursorColor={colors.trace}
      aria-invalid={invalid}
      {...(mono && VERBATIM)}
      {...rest}
      style={[styles.input, mono && styles.mono, invalid && styles.invalid, style]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  input: {
    minHeight: theme.target,
    minWidth: theme.target,
    paddingHorizontal: theme.space.md,
    paddingVertical: theme.space.sm,
    borderWidth: 1,
    borderRadius: theme.radius,
    borderColor: theme.colors.outline,
    backgroundColor: theme.colors.surface,
    color: theme.colors.ink,
    fontFamily: theme.fonts.sans,
    fontSize: 15,
    _web: { _focus: { outline: `2px solid ${theme.colors.trace}`, outlineOffset: -1 } },
  },
  mono: { fontFamily: theme.fonts.mono },
  invalid: { borderColor: theme.colors.danger },
}));
