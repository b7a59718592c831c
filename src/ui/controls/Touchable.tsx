import type { ReactElement, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useLatest } from '../basics/useLatest';
import { themes } from '../theme/themes';
import { SecondFinger } from '../touch/SecondFinger';
import { usePress, type Press } from '../touch/usePress';

interface TargetProps extends Omit<PressableProps, 'style' | 'children'> {
  /** Makes it a toggle button, and says whether it is on. */
  selected?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export type TouchableProps = Omit<TargetProps, keyof Press | 'onPressIn'> &
  Press & {
    /** On Android too, it can be pressed during a drag. That costs a gesture, so rows do without. */
    takesSecondFinger?: boolean;
  };

const RIPPLE = { color: themes.light.colors.pressWash, foreground: true };

// A browser allows a button only the first, and Android knows only the second.
const SELECTED = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';

/** How every control looks and reads: 48 dp, and shows a press without rendering again. */
export function Target({ style, selected, ...rest }: TargetProps): ReactElement {
  return (
    <Pressable
      role="button"
      android_ripple={RIPPLE}
      {...{ [SELECTED]: selected, delayPressIn: 0 }}
      {...rest}
      style={[styles.target, rest.disabled ? styles.disabled : styles.enabled, style]}
    />
  );
}

/** The base of every control but Stop. */
export function Touchable(props: TouchableProps): ReactElement {
  const { needsValidFields, takesSecondFinger, children, ...rest } = props;
  const handlers = usePress({ ...rest, needsValidFields });
  const control = useLatest(handlers);
  const needsGesture = takesSecondFinger && !rest.disabled && Platform.OS === 'android';
  return (
    <Target {...rest} {...handlers}>
      {children}
      {needsGesture && <SecondFinger control={control} />}
    </Target>
  );
}

const wash = (color: string): string => `linear-gradient(${color}, ${color})`;

const styles = StyleSheet.create((theme) => ({
  target: { minWidth: theme.target, minHeight: theme.target, userSelect: 'none' },
  enabled: {
    _web: {
      _hover: { backgroundImage: wash(theme.colors.hoverWash) },
      _active: { backgroundImage: wash(theme.colors.pressWash) },
      // In two tones, so that one of them shows on any ground: the bar, Stop or a chosen segment.
      '_focus-visible': {
        outline: `2px solid ${theme.colors.ink}`,
        outlineOffset: -2,
        boxShadow: `inset 0 0 0 4px ${theme.colors.surface}`,
      },
    },
  },
  disabled: { opacity: 0.45 },
}));
