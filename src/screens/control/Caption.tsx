import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { degreesOf } from '../../model/joints/angle';
import type { WiredJoint } from '../../model/joints/wiring';
import { fromWireUs } from '../../model/joints/joint';
import { Row, Tag, Text } from '../../ui';
import { useRow } from './useRow';

/** The line above a row. A channel that was never set up has none, and stays short. */
export function Caption({ wired }: { wired: WiredJoint }): ReactElement | null {
  const { joint, scale } = wired;
  const showsAngle = joint.angleScale !== null && scale.name !== 'degrees';
  if (joint.name === '' && !showsAngle && !joint.continuous) return null;
  return (
    <Row style={styles.caption}>
      <Text variant="note" color="ink" numberOfLines={1} style={styles.name}>
        {joint.name}
      </Text>
      {joint.continuous && <Tag label="Continuous" />}
      {showsAngle && <Angle wired={wired} />}
    </Row>
  );
}

function formatAngle({ joint, angles }: WiredJoint, pulseUs: number): string {
  const tenths = Math.round(10 * degreesOf(angles, fromWireUs(joint, pulseUs)));
  return `${(tenths / 10).toFixed(1)}°`;
}

function Angle({ wired }: { wired: WiredJoint }): ReactElement {
  const pulseUs = useRow(wired.joint.channel, 'numberUs');
  return (
    <Text variant="note" mono>
      {formatAngle(wired, pulseUs)}
    </Text>
  );
}

const styles = StyleSheet.create((theme) => ({
  caption: { paddingTop: theme.space.xs, paddingBottom: 2, paddingHorizontal: theme.space.md },
  name: { flex: 1, fontWeight: '600' },
}));
