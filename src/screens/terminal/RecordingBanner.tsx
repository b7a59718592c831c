import { useAtomValue } from 'jotai';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Banner, Button, Icon, Row, Text } from '../../ui';
import { useCore } from '../useCore';
import { RecordingsDialog } from './tools/RecordingsDialog';
import { formatSize } from './words';

export function RecordingBanner(): ReactElement {
  const { recorder } = useCore().terminal;
  const isRecording = useAtomValue(recorder.isRecordingAtom);
  const failure = useAtomValue(recorder.failureAtom);
  const [isListOpen, setListOpen] = useState(false);
  const openList = (): void => setListOpen(true);
  return (
    <>
      {failure && (
        <Banner
          tone="danger"
          message={failure}
          action={{ label: 'Recordings', onPress: openList }}
          onDismiss={recorder.dismissFailure}
        />
      )}
      {/* Not a Banner, which a screen reader would read out at every change of size. */}
      {isRecording && !failure && (
        <Row gap="md" style={styles.strip}>
          <Icon icon={CircleDot} color="danger" />
          <Progress />
          <Button
            variant="quiet"
            label="Finish"
            aria-label="Finish recording"
            onPress={() => void recorder.stop().then(openList)}
          />
        </Row>
      )}
      {isListOpen && <RecordingsDialog onClose={() => setListOpen(false)} />}
    </>
  );
}

function Progress(): ReactElement {
  const current = useAtomValue(useCore().terminal.recorder.currentAtom);
  return (
    <Text variant="note" color="ink" style={styles.words}>
      {`Recording, ${formatSize(current?.sizeBytes ?? 0)}`}
    </Text>
  );
}

const styles = StyleSheet.create((theme) => ({
  strip: {
    paddingLeft: theme.space.lg,
    paddingRight: theme.space.xs,
    backgroundColor: theme.colors.traceWash,
  },
  words: { flex: 1 },
}));
