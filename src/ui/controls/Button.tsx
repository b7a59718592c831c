import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Icon, type Glyph } from '../basics/Icon';
import { Text } from '../basics/Text';
import type { ColorName } from '../theme/themes';
import { Touchable, type TouchableProps } from './Touchable';

const INKS = {
  /** The one main action of a screen or dialog. */
  primary: 'onPad',
  secondary: 'ink',
  quiet: 'trace',
  danger: 'danger',
} satisfies Record<string, ColorName>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  /** Also its accessible name, unless `aria-label` gives a fuller one. */
  label: string;
  variant?: keyof typeof INKS;
  icon?: Glyph;
  color?: ColorName;
  /** Shares the free width of its row. */
  grow?: boolean;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, variant = 'secondary', icon, color = INKS[variant], grow, style, ...rest } = props;
  return (
    <Touchable
      takesSecondFinger
      aria-label={label}
      needsValidFields={variant === 'primary'}
      {...rest}
      style={[styles.button, styles[variant], grow && styles.grow, style]}
    >
      {icon && <Icon icon={icon} color={color} />}
      <Text variant="button" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Its `label` is its accessible name. */
export function IconButton(props: Omit<ButtonProps, 'grow'> & { icon: Glyph }): ReactElement {
  const { icon, label, variant, color, selected, style, ...rest } = props;
  const ink = color ?? (selected ? 'trace' : INKS[variant ?? 'secondary']);
  return (
    <Touchable
      takesSecondFinger
      aria-label={label}
      {...{ title: label, selected }}
      {...rest}
      style={[styles.icon, variant && styles[variant], selected && styles.selected, style]}
    >
      <Icon icon={icon} color={ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.space.sm,
    maxWidth: '100%',
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.xs,
    borderRadius: theme.radius,
  },
  icon: { alignItems: 'center', justifyContent: 'center', borderRadius: theme.radius },
  grow: { flexGrow: 1 },
  selected: { backgroundColor: theme.colors.traceWash },
  primary: { backgroundColor: theme.colors.pad },
  secondary: { borderWidth: 1, borderColor: theme.colors.outline },
  quiet: { paddingHorizontal: theme.space.md },
  danger: { borderWidth: 1, borderColor: theme.colors.danger },
}));
