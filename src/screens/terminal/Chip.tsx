import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text, Touchable } from '../../ui';

interface ChipProps {
  label: string;
  'aria-label'?: string;
  /** Makes it a checkbox, and says whether it is ticked. */
  checked?: boolean;
  disabled?: boolean;
  onPress(): void;
}

/** A small key on a full-size target, for rows of many. */
export function Chip({ label, checked, ...rest }: ChipProps): ReactElement {
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      {...rest}
      style={styles.target}
    >
      <View style={[styles.key, checked && styles.checked]}>
        <Text
          maxFontSizeMultiplier={1.3}
          mono
          variant="note"
          color={checked ? 'surface' : 'ink'}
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
    alignItems: 'center',
    maxWidth: 220,
    padding: theme.space.sm,
    borderWidth: 1,
    borderRadius: theme.radius,
    borderColor: theme.colors.outline,
  },
  checked: { borderColor: theme.colors.trace, backgroundColor: theme.colors.trace },
}));
