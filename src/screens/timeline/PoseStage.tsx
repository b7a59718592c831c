import { useMemo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { targetsOf } from '../../model/joints/wiring';
import type { Pose } from '../../model/poses/pose';
import { derive, type Changing } from '../../support/changing';
import { PlainView, useChanging } from '../../ui';
import { RobotDrawing } from '../drawing/RobotDrawing';
import { useTemplate } from '../drawing/useFigure';
import { useChangingTopic, useTopic, useWiring } from '../useApi';
import { HornRows } from '../virtualBoard/BoardDrawing';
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

function usePose(id: string): Changing<Pose> {
  const playhead = useChangingTopic('timeline.playhead', id);
  return useMemo(() => derive(playhead, (now) => now?.pose ?? {}), [playhead]);
}

function Robot({ id }: { id: string }): ReactElement {
  const pose = usePose(id);
  return <RobotDrawing pose={useTake(id) ? undefined : pose} />;
}

function Horns({ id, widthDp }: Omit<PoseStageProps, 'fills'>): ReactElement | null {
  const [pose, wiring] = [usePose(id), useWiring()];
  const horns = useMemo(() => derive(pose, (now) => targetsOf(now, wiring)), [pose, wiring]);
  const count = useChanging(horns, ({ length }) => length);
  if (count === 0) return null;
  const width = Math.min(widthDp - 16, LARGEST_HORN_DP * count);
  return (
    <PlainView style={{ width, alignSelf: 'center', marginVertical: 4 }}>
      <HornRows horns={horns} widthDp={width} label="The pose at the playhead" />
    </PlainView>
  );
}

const styles = StyleSheet.create((theme) => ({
  stage: { justifyContent: 'center', overflow: 'hidden', backgroundColor: theme.colors.mask },
  fill: { flex: 1 },
  high: (height: number) => ({ height }),
}));
