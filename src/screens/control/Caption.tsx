import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { degreesOf } from '../../model/angle';
import type { WiredJoint } from '../../model/wiring';
import type { Joint } from '../../model/joint';
import { Row, Tag, Text } from '../../ui';
import { useRow } from './useRow';

/** The line above a row. A channel that was never set up has none, and stays short. */
export function Caption({ wired: { joint } }: { wired: WiredJoint }): ReactElement | null {
  if (joint.name === '' && !joint.angleScale && !joint.continuous) return null;
  return (
    <Row style={styles.caption}>
      <Text variant="note" color="ink" numberOfLines={1} style={styles.name}>
        {joint.name}
      </Text>
      {joint.continuous && <Tag label="Continuous" />}
      {joint.angleScale && <Angle joint={joint} />}
    </Row>
  );
}

function formatAngle(joint: Joint, pulseUs: number): string {
  const tenths = Math.round(10 * (degreesOf(joint, pulseUs) ?? 0));
  return `${(tenths / 10).toFixed(1)}°`;
}

function Angle({ joint }: { joint: Joint }): ReactElement {
  const pulseUs = useRow(joint.channel, 'numberUs');
  return (
    <Text variant="note" mono>
      {formatAngle(joint, pulseUs)}
    </Text>
  );
}

const styles = StyleSheet.create((theme) => ({
  caption: { paddingTop: theme.space.xs, paddingBottom: 2, paddingHorizontal: theme.space.md },
  name: { flex: 1, fontWeight: '600' },
}));
