import { useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useLatest } from '../basics/useLatest';
import { commitPendingEdit, type Verdict } from '../fields/pendingEdit';
import { focusRing } from '../theme/focusRing';
import { themes } from '../theme/themes';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress(): void;
  /** Makes it a toggle button, and says whether it is on. */
  selected?: boolean;
  /** Waits for a number that its press commits, and sits the press out if that is refused. */
  needsValidFields?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

const RIPPLE = { color: themes.light.colors.pressWash, foreground: true };

// A browser allows a button only the first, and Android knows only the second.
const SELECTED = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';

/** The base of every control: 48 dp, and shows a press without rendering again. */
export function Touchable(props: TouchableProps): ReactElement {
  const { style, selected, needsValidFields, onPress, onPressIn, ...rest } = props;
  const latestPress = useLatest(onPress);
  const verdictOnLanding = useRef<Verdict | null>(null);

  function press(): void {
    const verdict = verdictOnLanding.current ?? commitPendingEdit();
    verdictOnLanding.current = null;
    if (!needsValidFields || verdict === true) onPress();
    else if (verdict !== false) void verdict.then((isValid) => isValid && latestPress.current());
  }

  return (
    <Pressable
      role="button"
      android_ripple={RIPPLE}
      {...{ [SELECTED]: selected, delayPressIn: 0 }}
      {...rest}
      onPressIn={(event) => {
        verdictOnLanding.current = commitPendingEdit();
        onPressIn?.(event);
      }}
      onPress={press}
      style={[styles.target, rest.disabled ? styles.disabled : styles.enabled, style]}
    />
  );
}

const wash = (color: string): string => `linear-gradient(${color}, ${color})`;

const styles = StyleSheet.create((theme) => ({
  target: { minWidth: theme.target, minHeight: theme.target, userSelect: 'none' },
  enabled: {
    _web: {
      _hover: { backgroundImage: wash(theme.colors.hoverWash) },
      _active: { backgroundImage: wash(theme.colors.pressWash) },
      '_focus-visible': focusRing(theme),
    },
  },
  disabled: { opacity: 0.45 },
}));
