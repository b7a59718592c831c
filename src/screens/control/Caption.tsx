import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { degreesOf } from '../../core/channels/angle';
import type { RigChannel } from '../../core/channels/rig';
import type { ChannelSetup } from '../../core/model/channelSetup';
import { Readout, Row, Tag, Text } from '../../ui';
import { useChannelView } from './useChannelView';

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

function Angle({ setup }: { setup: ChannelSetup }): ReactElement {
  const { pulseUs } = useChannelView(setup.channel);
  const tenths = Math.round(10 * (degreesOf(setup, pulseUs) ?? 0));
  const text = `${(tenths / 10).toFixed(1)}°`;
  return (
    <Readout variant="note" length={Math.max(text.length, '-180.0°'.length)}>
      {text}
    </Readout>
  );
}

const styles = StyleSheet.create((theme) => ({
  caption: { paddingTop: theme.space.xs, paddingBottom: 2, paddingHorizontal: theme.space.md },
  name: { flex: 1, fontWeight: '600' },
}));
