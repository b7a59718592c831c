import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { anglesOfPose } from '../../model/linkage/angles';
import type { Pose } from '../../model/poses/pose';
import { Text } from '../../ui';
import { useTopic, useWiring } from '../useApi';
import { Linkage, type LinkageProps } from './Linkage';
import { useFigure } from './useFigure';

const GHOST_WORDS = { measured: 'Outline: measured', unsent: 'Outline: not sent' };

interface RobotDrawingProps extends Pick<LinkageProps, 'selectedId' | 'onSelect'> {
  /** Shown in place of where these joints are. */
  pose?: Pose;
}

/** The open robot as it is commanded. It fills its parent, and wants the `mask` colour behind it. */
export function RobotDrawing(props: RobotDrawingProps): ReactElement | null {
  const figure = useFigure();
  const wiring = useWiring();
  const { pose, ...selection } = props;
  const shown = useMemo(() => pose && anglesOfPose(pose, wiring), [pose, wiring]);
  return (
    figure && (
      <>
        <Following {...selection} figure={figure} angles={shown} label="Drawing of the robot" />
        {!pose && <Legend />}
      </>
    )
  );
}

/** All that is rendered for each frame. */
function Following({ angles: shown, ...props }: LinkageProps): ReactElement {
  const { angles, ghost, wheelClockMs } = useTopic('drawing.stance');
  return (
    <Linkage
      {...props}
      angles={shown ? { ...angles, ...shown } : angles}
      ghost={shown ? undefined : ghost?.angles}
      wheelClockMs={wheelClockMs}
    />
  );
}

function Legend(): ReactElement | null {
  const ghostWords = useTopic('drawing.stance', ({ ghost }) => ghost && GHOST_WORDS[ghost.kind]);
  const words = useTopic('drawing.previewedId') === null ? ghostWords : 'Preview';
  return words ? (
    <Text variant="note" color="pad" maxFontSizeMultiplier={1.3} style={styles.legend}>
      {words}
    </Text>
  ) : null;
}

const styles = StyleSheet.create((theme) => ({
  legend: {
    position: 'absolute',
    right: theme.space.sm,
    bottom: theme.space.xs,
    pointerEvents: 'none',
  },
}));
