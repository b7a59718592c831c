import isEqual from 'fast-deep-equal';
import { memo, useEffect, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { NATIVE_DRIVER, PlainAnimated, useChanging } from '../../../ui';
import { useChangingTopic } from '../../useApi';
import type { Grip } from './useGrip';

interface KnobProps {
  grip: Grip;
  sizeDp: number;
  reachDp: number;
}

/** A gold pad with a drilled centre. With no finger on it, it shows what a gamepad or a script does. */
export const Knob = memo(function Knob({ grip, sizeDp, reachDp }: KnobProps) {
  const { ids, own } = grip;
  const isHeld = useChanging(own, (values) => values !== null);
  const told = useChangingTopic('drive.state');
  const [place] = useState(() => new PlainAnimated.ValueXY({ x: 0, y: 0 }, NATIVE_DRIVER));

  useEffect(() => {
    let shown: number[] = [];
    function move(): void {
      const values = own.read() ?? ids.map((id) => told.read().values[id]);
      if (isEqual(values, shown)) return;
      shown = values;
      const [up = 0, across = 0] = [...values].reverse();
      // Both axes can be at their ends at once, and are then drawn on the rim.
      const scaleDp = reachDp / Math.max(1, Math.hypot(across, up));
      place.setValue({ x: across * scaleDp, y: -up * scaleDp });
    }
    move();
    const cancels = [own.follow(move), told.follow(move)];
    return () => cancels.forEach((cancel) => cancel());
  }, [ids, own, place, reachDp, told]);

  return (
    <PlainAnimated.View style={{ transform: place.getTranslateTransform(), pointerEvents: 'none' }}>
      <View style={styles.ring(sizeDp)}>
        <View style={[styles.hole, isHeld && styles.lit]} />
      </View>
    </PlainAnimated.View>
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
