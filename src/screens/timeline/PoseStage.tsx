import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { targetsOf } from '../../model/joints/wiring';
import { PlainView } from '../../ui';
import { RobotDrawing } from '../drawing/RobotDrawing';
import { useTemplate } from '../drawing/useFigure';
import { useTopic, useTopicFor, useWiring } from '../useApi';
import { Arms, HornRows } from '../virtualBoard/BoardDrawing';
import { useTake } from './take/useTake';

/** Of the screen's height. */
const ROBOT_SHARE = 0.17;
const LEAST_ROBOT_DP = 56;
/** What the bars, the tools and four lanes need. */
const REST_DP = 530;
const LARGEST_HORN_DP = 56;

interface PoseStageProps {
  id: string;
  widthDp: number;
  /** It has a column to itself. */
  fills: boolean;
}

/** The pose at the playhead: the robot's drawing or, without one, a horn for each joint that moves. */
export function PoseStage({ id, widthDp, fills }: PoseStageProps): ReactElement | null {
  const isDrawn = useTemplate() !== null;
  const isFolded = useTopic('app.settings', ({ foldsDrawing }) => foldsDrawing);
  const { height } = useWindowDimensions();
  const robotDp = Math.round(
    Math.min(height * ROBOT_SHARE, Math.max(LEAST_ROBOT_DP, height - REST_DP)),
  );
  if (isFolded && !fills) return null;
  return (
    <View style={[styles.stage, fills ? styles.fill : isDrawn && styles.high(robotDp)]}>
      {isDrawn ? <Robot id={id} /> : <Horns {...{ id, widthDp }} />}
    </View>
  );
}

function Robot({ id }: { id: string }): ReactElement {
  const pose = useTopicFor('timeline.playhead', id)?.pose;
  return <RobotDrawing pose={useTake(id) ? undefined : pose} />;
}

function Horns({ id, widthDp }: Omit<PoseStageProps, 'fills'>): ReactElement | null {
  const horns = targetsOf(useTopicFor('timeline.playhead', id)?.pose ?? {}, useWiring());
  if (horns.length === 0) return null;
  const width = Math.min(widthDp - 16, LARGEST_HORN_DP * horns.length);
  return (
    <PlainView style={{ width, alignSelf: 'center', marginVertical: 4 }}>
      <HornRows
        channels={horns.map(({ channel }) => channel)}
        widthDp={width}
        label="The pose at the playhead"
      >
        {(columns) => <Arms {...{ horns, columns }} />}
      </HornRows>
    </PlainView>
  );
}

const styles = StyleSheet.create((theme) => ({
  stage: { justifyContent: 'center', overflow: 'hidden', backgroundColor: theme.colors.mask },
  fill: { flex: 1 },
  high: (height: number) => ({ height }),
}));
