import { maxBy, range } from 'es-toolkit';
import Wrench from 'lucide-react-native/icons/wrench';
import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Dialog, IconButton, PlainView, Text, useSize } from '../../ui';
import { useTopic } from '../useApi';
import { RobotPanel } from './RobotPanel';
import { useTemplate } from './useFigure';
import { BenchControls } from '../virtualBoard/BenchControls';
import { BoardDrawing, LEAST_CELL_DP } from '../virtualBoard/BoardDrawing';
import { useBoardInView } from '../virtualBoard/useBoardInView';

const BESIDE_HORNS_DP = 56;
const LARGEST_HORN_DP = 88;

interface BenchViewProps {
  /** Of the robot's drawing, as a strip. With none it takes the free room of its parent. */
  heightDp?: number;
  /** Go at the left of the robot's drawing. */
  links?: ReactNode;
}

/** The robot's drawing, or else the virtual board's horns. That board's controls are a tap away. */
export const BenchView = memo(function BenchView({ heightDp, links }: BenchViewProps) {
  const [benchOpen, setBenchOpen] = useState(false);
  const { width } = useWindowDimensions();
  const isDrawn = useTemplate() !== null;
  const benchButton = useBoardInView() && (
    <IconButton
      icon={Wrench}
      label="Virtual board controls"
      color="silkMuted"
      onPress={() => setBenchOpen(true)}
    />
  );
  return (
    <>
      {isDrawn ? (
        <RobotPanel {...{ heightDp, links }} corner={benchButton} />
      ) : (
        <View style={[styles.horns, !heightDp && styles.column]}>
          {heightDp ? (
            <View style={styles.fill}>
              <BoardDrawing widthDp={width - BESIDE_HORNS_DP} />
            </View>
          ) : (
            <FittedHorns />
          )}
          {benchButton}
        </View>
      )}
      <Dialog visible={benchOpen} title="Virtual board" onClose={() => setBenchOpen(false)}>
        <Text color="muted">See how the app behaves when things go wrong.</Text>
        <BenchControls />
      </Dialog>
    </>
  );
});

/** In as many rows as make them largest. */
function FittedHorns(): ReactElement {
  const count = useTopic('virtualBoard.horns', (horns) => horns.length);
  const [{ width, height }, onLayout] = useSize();
  const cellDpIn = (rows: number): number =>
    Math.min(width / Math.ceil(count / rows), height / rows, LARGEST_HORN_DP);
  const rows = maxBy(range(1, count + 1), cellDpIn) ?? 1;
  const widthDp = cellDpIn(rows) * Math.ceil(count / rows);
  return (
    <View onLayout={onLayout} style={styles.room}>
      {cellDpIn(rows) >= LEAST_CELL_DP && (
        <PlainView style={{ position: 'absolute', width: widthDp }}>
          <BoardDrawing {...{ widthDp, rows }} />
        </PlainView>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  horns: {
    overflow: 'hidden',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: theme.space.xs,
    paddingBottom: theme.space.xs,
    backgroundColor: theme.colors.mask,
  },
  fill: { flex: 1 },
  column: { flex: 1, alignItems: 'flex-start' },
  room: {
    flex: 1,
    alignSelf: 'stretch',
    marginLeft: theme.space.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
