import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '../../ui';

interface FigureProps {
  label: string;
  value: number;
  unit?: string;
  /** Draws the eye to a number that should be low. */
  alarming?: boolean;
}

/** One of a row of live numbers. They share the row evenly, so none moves as another grows. */
export function Figure({ label, value, unit, alarming }: FigureProps): ReactElement {
  const text = unit ? `${value} ${unit}` : String(value);
  return (
    <View accessible role="group" aria-label={`${label} ${text}`} style={styles.figure}>
      <Text variant="note">{label}</Text>
      <Text variant="title" mono color={alarming ? 'warning' : 'ink'}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((_, runtime) => ({
  figure: { flexGrow: 1, flexBasis: 88 * runtime.fontScale, gap: 2 },
}));
