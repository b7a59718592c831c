import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { nameOfJoint } from '../../model/joints/joint';
import type { WiredJoint } from '../../model/joints/wiring';
import { PlainView, Row, Text, useSize, useTheme } from '../../ui';
import { useRow } from '../control/useRow';
import { useTopic, useWiring } from '../useApi';

const GAUGE_DP = { leastWidth: 160, mostWidth: 480, height: 38 };
const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

/** Where the driven joints are, for as many as fit in its parent. */
export function Gauges(): ReactElement {
  const { joints } = useWiring();
  const driven = useTopic('drive.jointIds').flatMap((id) => joints.get(id) ?? []);
  const [{ width, height }, onLayout] = useSize();
  const rowCount = Math.floor(height / GAUGE_DP.height);
  const columnCount = Math.min(
    Math.ceil(driven.length / rowCount),
    Math.max(1, Math.floor(width / GAUGE_DP.leastWidth)),
  );
  const cell = { width: Math.min(GAUGE_DP.mostWidth, Math.floor(width / columnCount)) };
  return (
    <View onLayout={onLayout} style={styles.gauges}>
      <PlainView
        style={{ width: cell.width * columnCount || 0, flexDirection: 'row', flexWrap: 'wrap' }}
      >
        {driven.slice(0, rowCount * columnCount).map((wired) => (
          <PlainView key={wired.joint.id} style={cell}>
            <View style={styles.gauge}>
              <Row>
                <Text variant="note" color="silkMuted" {...ONE_LINE} style={styles.name}>
                  {nameOfJoint(wired.joint)}
                </Text>
                {width >= GAUGE_DP.leastWidth && <Reading wired={wired} />}
              </Row>
              <View style={styles.track}>
                <Bar wired={wired} />
              </View>
            </View>
          </PlainView>
        ))}
      </PlainView>
    </View>
  );
}

const Reading = ({ wired }: { wired: WiredJoint }): ReactElement => (
  <Text variant="note" color="silk" mono {...ONE_LINE}>
    {wired.scale.label(useRow(wired.joint.channel, 'numberUs'))}
  </Text>
);

/** From home. It has no knob, since it cannot be dragged. */
function Bar({ wired: { joint, rangeUs, scale } }: { wired: WiredJoint }): ReactElement {
  const { min, max } = scale.range(rangeUs);
  const percentOf = (pulseUs: number): number =>
    (99 * (scale.show(pulseUs) - min)) / (max - min || 1);
  const [home, here] = [percentOf(joint.homeUs), percentOf(useRow(joint.channel, 'pulseUs'))];
  return (
    <PlainView
      style={{
        height: 5,
        marginLeft: `${Math.min(home, here)}%`,
        width: `${1 + Math.abs(here - home)}%`,
        backgroundColor: useTheme().colors.ledOn,
      }}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  gauges: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  gauge: { height: GAUGE_DP.height, gap: 6, paddingHorizontal: theme.space.lg },
  name: { flex: 1 },
  track: { height: 1, justifyContent: 'center', backgroundColor: theme.colors.outline },
}));
