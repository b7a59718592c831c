import { useLayoutEffect, useState, type ReactElement, type Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useTheme } from '../theme/useTheme';

export interface InputProps extends TextInputProps {
  /** Monospace, with the keyboard's corrections off. */
  mono?: boolean;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

const VERBATIM: TextInputProps = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false };

/** Android's field grows by itself. */
const growWith = (text = ''): object | false =>
  Platform.OS === 'web' && { rows: text.split('\n').length };

export function Input(props: InputProps): ReactElement {
  const { mono, invalid, value, onChangeText, style, ...rest } = props;
  const { colors } = useTheme();
  // In a dialog the new value comes one render late. Meanwhile Android would put the old text back,
  // which moves the cursor and drops fast typing.
  const [justTyped, setJustTyped] = useState<string | null>(null);
  useLayoutEffect(() => setJustTyped(null), [justTyped]);
  return (
    <TextInput
      autoComplete="off"
      // Android's full-screen editor, in landscape, would cover Stop.
      disableFullscreenUI
      placeholderTextColor={colors.muted}
      cursorColor={colors.trace}
      aria-invalid={invalid}
      {...(mono && VERBATIM)}
      {...(rest.multiline && growWith(value))}
      {...rest}
      value={justTyped ?? value}
      onChangeText={(text) => {
        if (value !== undefined) setJustTyped(text);
        onChangeText?.(text);
      }}
      style={[
        styles.input,
        mono && styles.mono,
        rest.multiline && styles.multiline,
        invalid && styles.invalid,
        style,
      ]}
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
  multiline: {
    maxHeight: 3 * theme.target,
    paddingVertical: 14,
    _web: { whiteSpace: 'pre', scrollbarWidth: 'none' },
  },
  invalid: { borderColor: theme.colors.danger },
}));
