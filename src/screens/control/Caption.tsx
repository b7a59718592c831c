import { useCallback, type ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { degreesOf } from '../../core/channels/angle';
import type { RigChannel } from '../../core/channels/rig';
import type { ChannelSetup } from '../../core/model/channelSetup';
import { PULSE_RANGE_US } from '../../core/model/pose';
import { Readout, Row, Tag, Text, useDerived } from '../../ui';
import { useRowAtoms } from './useRowAtoms';

/** The line above a row. A channel that was never set up has none, and stays short. */
export function Caption({
  rigChannel: { setup },
}: {
  rigChannel: RigChannel;
}): ReactElement | null {
  if (setup.name === '' && !setup.angleScale && !setup.continuous) return null;
  return (
    <Row style={styles.caption}>
      <Text variant="note" color="ink" numberOfLines={1} style={styles.name}>
        {setup.name}
      </Text>
      {setup.continuous && <Tag label="Continuous" />}
      {setup.angleScale && <Angle setup={setup} />}
    </Row>
  );
}

function formatAngle(setup: ChannelSetup, pulseUs: number): string {
  const tenths = Math.round(10 * (degreesOf(setup, pulseUs) ?? 0));
  return `${(tenths / 10).toFixed(1)}°`;
}

function Angle({ setup }: { setup: ChannelSetup }): ReactElement {
  const format = useCallback((pulseUs: number) => formatAngle(setup, pulseUs), [setup]);
  const text = useDerived(useRowAtoms(setup.channel).pulseAtom, format);
  const length = Math.max(format(PULSE_RANGE_US.min).length, format(PULSE_RANGE_US.max).length);
  return <Readout variant="note" length={length} text={text} />;
}

const styles = StyleSheet.create((theme) => ({
  caption: { paddingTop: theme.space.xs, paddingBottom: 2, paddingHorizontal: theme.space.md },
  name: { flex: 1, fontWeight: '600' },
}));
