import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Dialog, IconButton, Text, useIsShort, useKeyboardOpen } from '../../ui';
import { RobotPanel } from '../drawing/RobotPanel';
import { useTemplate } from '../drawing/useFigure';
import { BenchControls } from './BenchControls';
import { BoardDrawing } from './BoardDrawing';
import { useBoardInView } from './useBoardInView';

const BESIDE_DRAWING_DP = 56;
/** Of the screen's height. */
const ROBOT_SHARE = 0.19;

export function useStripShown(): boolean {
  const keyboardOpen = useKeyboardOpen();
  const isShort = useIsShort();
  const isDrawn = useTemplate() !== null;
  return (useBoardInView() || isDrawn) && !keyboardOpen && !isShort;
}

/**
 * The robot's drawing, or else the virtual board's horns, across the top of a narrow screen. The
 * virtual board's controls are a tap away.
 */
export function BoardStrip(): ReactElement {
  const [benchOpen, setBenchOpen] = useState(false);
  const { width, height } = useWindowDimensions();
  const isDrawn = useTemplate() !== null;
  const isShown = useStripShown();
  const benchButton = useBoardInView() && (
    <IconButton
      icon={Wrench}
      label="Virtual board controls"
      color={isDrawn ? 'silkMuted' : 'silk'}
      onPress={() => setBenchOpen(true)}
    />
  );
  return (
    <>
      {isShown && isDrawn && (
        <RobotPanel heightDp={Math.round(height * ROBOT_SHARE)} corner={benchButton} />
      )}
      {isShown && !isDrawn && (
        <View style={styles.strip}>
          <View style={styles.drawing}>
            <BoardDrawing widthDp={width - BESIDE_DRAWING_DP} />
          </View>
          {benchButton}
        </View>
      )}
      <Dialog visible={benchOpen} title="Virtual board" onClose={() => setBenchOpen(false)}>
        <Text color="muted">See how the app behaves when things go wrong.</Text>
        <BenchControls />
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: theme.space.xs,
    paddingBottom: theme.space.xs,
    backgroundColor: theme.colors.mask,
  },
  drawing: { flex: 1 },
}));
