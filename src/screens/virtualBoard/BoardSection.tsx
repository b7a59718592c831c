import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Column, Section } from '../../ui';
import { BenchControls } from './BenchControls';
import { BoardDrawing } from './BoardDrawing';
import { useBoardInView } from './useBoardInView';

const USUAL_WIDTH_DP = 316;

/** The virtual board with its controls, for a side column. */
export function BoardSection(): ReactElement | null {
  if (!useBoardInView()) return null;
  return (
    <Section title="Virtual board" flush>
      <View style={styles.board}>
        <BoardDrawing widthDp={USUAL_WIDTH_DP} />
      </View>
      <Column padded>
        <BenchControls />
      </Column>
    </Section>
  );
}

const styles = StyleSheet.create((theme) => ({
  board: { padding: theme.space.md, backgroundColor: theme.colors.mask },
}));
