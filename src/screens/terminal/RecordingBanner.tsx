import { atom, useAtomValue } from 'jotai';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Banner, Button, Icon, Row, Text } from '../../ui';
import { useEngine } from '../useEngine';
import { RecordingsDialog } from './tools/RecordingsDialog';
import { formatSize } from './words';

export function RecordingBanner(): ReactElement {
  const { recorder } = useEngine().terminal;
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
  const { currentAtom } = useEngine().terminal.recorder;
  const sizeAtom = useMemo(
    () => atom((get) => formatSize(get(currentAtom)?.sizeBytes ?? 0)),
    [currentAtom],
  );
  return (
    <Row fill wrap style={styles.progress}>
      <Text variant="note" color="ink">
        Recording
      </Text>
      <Text variant="note" color="ink" mono>
        {useAtomValue(sizeAtom)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  progress: { justifyContent: 'space-between' },
  strip: {
    paddingLeft: theme.space.lg,
    paddingRight: theme.space.xs,
    backgroundColor: theme.colors.traceWash,
  },
}));
