import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Dialog, IconButton, Text, useIsShort, useKeyboardOpen } from '../../ui';
import { BenchControls } from './BenchControls';
import { BoardDrawing } from './BoardDrawing';
import { useBoardInView } from './useBoardInView';

const BESIDE_DRAWING_DP = 56;

export function useStripShown(): boolean {
  const keyboardOpen = useKeyboardOpen();
  const isShort = useIsShort();
  return useBoardInView() && !keyboardOpen && !isShort;
}

/** The virtual board across the top of a narrow screen, with its controls a tap away. */
export function BoardStrip(): ReactElement {
  const [benchOpen, setBenchOpen] = useState(false);
  const widthDp = useWindowDimensions().width - BESIDE_DRAWING_DP;
  const isShown = useStripShown();
  return (
    <>
      {isShown && (
        <View style={styles.strip}>
          <View style={styles.drawing}>
            <BoardDrawing widthDp={widthDp} />
          </View>
          <IconButton
            icon={Wrench}
            label="Virtual board controls"
            color="silk"
            onPress={() => setBenchOpen(true)}
          />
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
