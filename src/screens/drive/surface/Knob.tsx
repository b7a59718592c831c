import { getDefaultStore, useAtomValue } from 'jotai';
import { memo, useEffect, useState } from 'react';
import { Platform, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { PlainAnimated } from '../../../ui';
import { useTopic } from '../../useApi';
import type { Grip } from './useGrip';

/** On a phone it follows a finger without React, whose renders would cost more than the motion does. */
const DRIVER = { useNativeDriver: Platform.OS !== 'web' };

interface KnobProps {
  grip: Grip;
  sizeDp: number;
  reachDp: number;
}

/** A gold pad with a drilled centre. With no finger on it, it shows what a gamepad or a script does. */
export const Knob = memo(function Knob({ grip, sizeDp, reachDp }: KnobProps) {
  const { ids, ownAtom } = grip;
  const isHeld = useAtomValue(grip.isHeldAtom);
  const told = useTopic('drive.state', ({ values }) =>
    isHeld ? null : ids.map((id) => values[id]),
  );
  const [place] = useState(() => new PlainAnimated.ValueXY({ x: 0, y: 0 }, DRIVER));

  useEffect(() => {
    function move(): void {
      const values = getDefaultStore().get(ownAtom) ?? told;
      if (!values) return;
      const [up = 0, across = 0] = [...values].reverse();
      // Both axes can be at their ends at once, and are then drawn on the rim.
      const scaleDp = reachDp / Math.max(1, Math.hypot(across, up));
      place.setValue({ x: across * scaleDp, y: -up * scaleDp });
    }
    move();
    return getDefaultStore().sub(ownAtom, move);
  }, [ownAtom, place, reachDp, told]);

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
