import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { anglesOfPose } from '../../model/linkage/angles';
import type { Pose } from '../../model/poses/pose';
import { combine, type Changing } from '../../support/changing';
import { Text } from '../../ui';
import { useChangingTopic, useTopic, useWiring } from '../useApi';
import { Linkage, type LinkageProps } from './Linkage';
import { useFigure } from './useFigure';

const GHOST_WORDS = { measured: 'Outline: measured', unsent: 'Outline: not sent' };

interface RobotDrawingProps extends Pick<LinkageProps, 'selectedId' | 'onSelect'> {
  /** Shown in place of where these joints are. */
  pose?: Changing<Pose>;
}

/** The open robot as it is commanded. It fills its parent, and wants the `mask` colour behind it. */
export function RobotDrawing(props: RobotDrawingProps): ReactElement | null {
  const figure = useFigure();
  const wiring = useWiring();
  const { pose, ...selection } = props;
  const commanded = useChangingTopic('drawing.stance');
  const posed = useMemo(
    () =>
      pose &&
      combine(commanded, pose, ({ angles, wheelClockMs }, shown) => ({
        angles: { ...angles, ...anglesOfPose(shown, wiring) },
        wheelClockMs,
      })),
    [commanded, pose, wiring],
  );
  return (
    figure && (
      <>
        <Linkage
          {...selection}
          figure={figure}
          stance={posed ?? commanded}
          label="Drawing of the robot"
        />
        {!pose && <Legend />}
      </>
    )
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
