import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Fold, Section } from '../../ui';
import { RobotPanel } from '../drawing/RobotPanel';
import { useTemplate } from '../drawing/useFigure';
import { BenchControls } from './BenchControls';
import { BoardDrawing } from './BoardDrawing';
import { useBoardInView } from './useBoardInView';

const USUAL_WIDTH_DP = 316;
const ROBOT_HEIGHT_DP = 240;

/** The robot's drawing or the virtual board's horns, and that board's controls, for a side column. */
export function BoardSection(): ReactElement | null {
  const isVirtual = useBoardInView();
  const isDrawn = useTemplate() !== null;
  if (!isVirtual && !isDrawn) return null;
  return (
    <Section title={isVirtual ? 'Virtual board' : 'Robot'} flush>
      {isDrawn ? (
        <RobotPanel heightDp={ROBOT_HEIGHT_DP} />
      ) : (
        <View style={styles.board}>
          <BoardDrawing widthDp={USUAL_WIDTH_DP} />
        </View>
      )}
      {isVirtual && (
        <Fold title="Virtual board controls" note="See what happens when things go wrong.">
          <BenchControls />
        </Fold>
      )}
    </Section>
  );
}

const styles = StyleSheet.create((theme) => ({
  board: { padding: theme.space.md, backgroundColor: theme.colors.mask },
}));
