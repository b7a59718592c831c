import { memo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { fromWireUs } from '../../model/joints/joint';
import { resolveTargets, scaleAt } from '../../model/joints/wiring';
import { PULSE_RANGE_US, type Target } from '../../model/poses/pose';
import { Meter, Text } from '../../ui';
import { useWiring } from '../useApi';

const { min, max } = PULSE_RANGE_US;
const SHORT_NAME_LENGTH = 10;

/** A pose at a glance: each channel with its pulse, over a bar that gives the pose a shape. */
export const PosePins = memo(function PosePins({ members }: { members: readonly Target[] }) {
  const wiring = useWiring();
  const nameOf = (channel: number): string => wiring.channels.get(channel)?.joint.name ?? '';
  const anyNamed = members.some(({ channel }) => nameOf(channel) !== '');
  const isWide = members.some(({ channel }) => nameOf(channel).length > SHORT_NAME_LENGTH);
  return (
    <View role="list" style={styles.pins}>
      {members.map(({ channel, pulseUs }) => {
        const excluded = !resolveTargets(wiring, [{ channel, pulseUs }]).ok;
        return (
          <View key={channel} role="listitem" accessible style={styles.pin(isWide)}>
            {anyNamed && (
              <Text variant="note" numberOfLines={1}>
                {nameOf(channel)}
              </Text>
            )}
            <Text variant="note" mono>
              #{channel}{' '}
              <Text variant="note" mono color={excluded ? 'danger' : 'ink'} style={styles.pulse}>
                {scaleAt(wiring, channel).show(pulseUs)}
              </Text>
            </Text>
            <Meter
              fraction={(fromWireUs(wiring.jointAt(channel), pulseUs) - min) / (max - min)}
              color={excluded ? 'danger' : 'trace'}
              heightDp={2}
            />
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create((theme, runtime) => ({
  pins: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: theme.space.lg,
    rowGap: theme.space.sm,
  },
  pin: (isWide: boolean) => ({
    width: (isWide ? 108 : 72) * runtime.fontScale,
    justifyContent: 'flex-end',
    gap: 2,
  }),
  pulse: { fontWeight: '700' },
}));
