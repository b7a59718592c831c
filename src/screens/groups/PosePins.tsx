import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { fromWireUs } from '../../model/joints/joint';
import { resolveTargets, scaleAt } from '../../model/joints/wiring';
import { PULSE_RANGE_US, type Target } from '../../model/poses/pose';
import { Meter, PlainSheet, PlainText, PlainView, Text, useTheme } from '../../ui';
import { useWiring } from '../useApi';

const { min, max } = PULSE_RANGE_US;
const SHORT_NAME_LENGTH = 10;

/** A pose at a glance: each channel with its pulse, over a bar that gives the pose a shape. */
export const PosePins = memo(function PosePins({ members }: { members: readonly Target[] }) {
  const wiring = useWiring();
  const { colors } = useTheme();
  const nameOf = (channel: number): string => wiring.channels.get(channel)?.joint.name ?? '';
  const anyNamed = members.some(({ channel }) => nameOf(channel) !== '');
  const isWide = members.some(({ channel }) => nameOf(channel).length > SHORT_NAME_LENGTH);
  const width = (isWide ? 108 : 72) * useWindowDimensions().fontScale;
  return (
    <View role="list" style={styles.pins}>
      {members.map(({ channel, pulseUs }) => {
        const excluded = !resolveTargets(wiring, [{ channel, pulseUs }]).ok;
        return (
          <PlainView key={channel} role="listitem" accessible style={[PLAIN.pin, { width }]}>
            {anyNamed && (
              <Text variant="note" numberOfLines={1}>
                {nameOf(channel)}
              </Text>
            )}
            <Text variant="note" mono>
              #{channel}{' '}
              <PlainText style={[PLAIN.pulse, { color: excluded ? colors.danger : colors.ink }]}>
                {scaleAt(wiring, channel).show(pulseUs)}
              </PlainText>
            </Text>
            <Meter
              fraction={(fromWireUs(wiring.jointAt(channel), pulseUs) - min) / (max - min)}
              color={excluded ? 'danger' : 'trace'}
              heightDp={2}
            />
          </PlainView>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create((theme) => ({
  pins: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: theme.space.lg,
    rowGap: theme.space.sm,
  },
}));

const PLAIN = PlainSheet.create({
  pin: { justifyContent: 'flex-end', gap: 2 },
  pulse: { fontWeight: '700' },
});
