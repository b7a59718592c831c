import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import type { ColorName } from '../theme/themes';
import { Text } from './Text';

/** A word in a silkscreen box, such as "Virtual" or "Running". */
export function Tag(props: {
  label: string;
  color?: ColorName;
  maxFontSizeMultiplier?: number;
}): ReactElement {
  const { label, color = 'muted', maxFontSizeMultiplier = 1.3 } = props;
  return (
    <Text variant="label" {...{ color, maxFontSizeMultiplier }} style={styles.tag(color)}>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create((theme) => ({
  tag: (color: ColorName) => ({
    fontSize: 10,
    letterSpacing: 0.6,
    paddingHorizontal: theme.space.xs,
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: 2,
    borderColor: theme.colors[color],
  }),
}));
