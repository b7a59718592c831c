import { useRef, type ReactElement, type ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useLatest } from '../basics/useLatest';
import { commitPendingEdit, type Verdict } from '../fields/pendingEdit';
import { themes } from '../theme/themes';

export interface TargetProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress(): void;
  /** Makes it a toggle button, and says whether it is on. */
  selected?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export interface TouchableProps extends TargetProps {
  /** Waits for a number that its press commits, and sits the press out if that is refused. */
  needsValidFields?: boolean;
}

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

/** A control that first commits whatever number is being typed. */
export function Touchable({ needsValidFields, onPress, ...rest }: TouchableProps): ReactElement {
  const latestPress = useLatest(onPress);
  const verdictOnLanding = useRef<Verdict>(true);

  function press(): void {
    const verdict = commitPendingEdit() ?? verdictOnLanding.current;
    verdictOnLanding.current = true;
    if (!needsValidFields || verdict === true) onPress();
    else if (verdict !== false) void verdict.then((isValid) => isValid && latestPress.current());
  }

  const land = (): void => void (verdictOnLanding.current = commitPendingEdit() ?? true);
  return <Target {...rest} onPressIn={land} onPress={press} />;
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
