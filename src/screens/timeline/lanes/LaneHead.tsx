import { useAtomValue } from 'jotai';
import { memo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { LaneId } from '../../../model/timeline/track';
import { LANE_DP } from '../../../model/timeline/view';
import { Text, Touchable } from '../../../ui';
import { isRange, set, type Desk } from '../desk';

interface LaneHeadProps {
  desk: Desk;
  lane: LaneId;
  name: string;
  /** Only given during a take. */
  isRecorded?: boolean;
}

/** Arms its lane for the next take. */
export const LaneHead = memo(function LaneHead({ desk, lane, name, isRecorded }: LaneHeadProps) {
  const armedLanes = useAtomValue(desk.armed);
  const isArmed = isRecorded ?? armedLanes.includes(lane);

  function toggle(): void {
    if (isRecorded !== undefined) return;
    set(desk.armed, (armed) => (isArmed ? armed.filter((one) => one !== lane) : [...armed, lane]));
    set(desk.lane, lane);
    set(desk.span, (span) => (isRange(span) ? span : null));
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={`Arm ${name}`}
      aria-checked={isArmed}
      onPress={toggle}
      style={styles.head}
    >
      <View style={[styles.lamp, isArmed && styles.lit]} />
      <Text
        variant="note"
        color="silk"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.name}
      >
        {name}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create(({ colors, space }) => ({
  head: {
    height: LANE_DP,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: space.sm,
    paddingRight: 2,
    borderBottomWidth: 1,
    borderColor: colors.maskRule,
  },
  lamp: { width: 14, height: 14, borderRadius: 7, borderWidth: 1.5, borderColor: colors.silkMuted },
  lit: { borderColor: colors.ledFault, backgroundColor: colors.ledFault },
  name: { flex: 1 },
}));
