import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Column, Section } from '../../ui';
import { BenchControls } from './BenchControls';
import { BoardDrawing } from './BoardDrawing';
import { useBoardInView } from './useBoardInView';
import { useTopic } from '../useApi';

const HORNS_PER_ROW = 8;

/** The virtual board with its controls, for a side column. */
export function BoardSection(): ReactElement | null {
  const rows = useTopic('virtualBoard.status', ({ channelCount }) =>
    Math.ceil(channelCount / HORNS_PER_ROW),
  );
  if (!useBoardInView()) return null;
  return (
    <Section title="Virtual board" flush>
      <View style={styles.board}>
        <BoardDrawing rows={rows} />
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
