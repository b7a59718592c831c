import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { ColorName } from '../theme/themes';
import { Text } from './Text';

interface TagProps {
  label: string;
  color?: ColorName;
}

/** A word in a silkscreen box, such as "Virtual" or "Running". */
export function Tag({ label, color = 'muted' }: TagProps): ReactElement {
  return (
    <View style={styles.box(color)}>
      <Text
        variant="label"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.word}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  box: (color: ColorName) => ({
    paddingHorizontal: theme.space.xs,
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: 2,
    borderColor: theme.colors[color],
  }),
  word: { fontSize: 10, letterSpacing: 0.6 },
}));
