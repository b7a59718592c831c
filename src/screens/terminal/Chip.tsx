import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon, Text, Touchable, type Glyph } from '../../ui';

interface ChipProps {
  label: string;
  icon?: Glyph;
  'aria-label'?: string;
  /** Makes it a checkbox, and says whether it is ticked. */
  checked?: boolean;
  disabled?: boolean;
  onPress(): void;
}

/** A small key on a full-size target, for rows of many. */
export function Chip({ label, icon, checked, ...rest }: ChipProps): ReactElement {
  const color = checked ? 'surface' : 'ink';
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      {...rest}
      style={styles.target}
    >
      <View style={[styles.key, checked && styles.checked]}>
        {icon && <Icon icon={icon} color={color} size={14} />}
        <Text
          maxFontSizeMultiplier={1.3}
          mono
          variant="note"
          color={color}
          style={styles.label}
          numberOfLines={1}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  target: { justifyContent: 'center', paddingHorizontal: 2, borderRadius: theme.radius },
  key: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.space.xs,
    maxWidth: 220,
    padding: theme.space.sm,
    borderWidth: 1,
    borderRadius: theme.radius,
    borderColor: theme.colors.outline,
  },
  label: { flexShrink: 1 },
  checked: { borderColor: theme.colors.trace, backgroundColor: theme.colors.trace },
}));
