import { memo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

/** A gold pad with a drilled centre, which lights up under a finger. */
export const Knob = memo(function Knob({ sizeDp, isHeld }: { sizeDp: number; isHeld: boolean }) {
  return (
    <View style={styles.ring(sizeDp)}>
      <View style={[styles.hole, isHeld && styles.lit]} />
    </View>
  );
});

const styles = StyleSheet.create(({ colors }) => ({
  ring: (sizeDp: number) => ({
    width: sizeDp,
    height: sizeDp,
    padding: 0.28 * sizeDp,
    borderRadius: sizeDp,
    borderWidth: 1.5,
    borderColor: colors.padEdge,
    backgroundColor: colors.pad,
  }),
  hole: {
    flex: 1,
    borderRadius: 99,
    borderWidth: 2,
    borderColor: colors.mask,
    backgroundColor: colors.mask,
  },
  lit: { backgroundColor: colors.ledOn },
}));
