import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Dialog, IconButton, Text, useIsShort, useKeyboardOpen } from '../../ui';
import { BenchControls } from './BenchControls';
import { BoardDrawing } from './BoardDrawing';
import { useBoardInView } from './useBoardInView';

const ONE_ROW_FROM_DP = 520;

/** The virtual board across the top of a narrow screen, with its controls a tap away. */
export function BoardStrip(): ReactElement {
  const [benchOpen, setBenchOpen] = useState(false);
  const rows = useWindowDimensions().width < ONE_ROW_FROM_DP ? 2 : 1;
  const inView = useBoardInView();
  const keyboardOpen = useKeyboardOpen();
  const isShort = useIsShort();
  return (
    <>
      {inView && !keyboardOpen && !isShort && (
        <View style={styles.strip}>
          <View style={styles.drawing}>
            <BoardDrawing rows={rows} />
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
