import CircleDot from 'lucide-react-native/icons/circle-dot';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Banner, Button, Icon, Pinned, Row, Text } from '../../ui';
import { useApi, useTopic } from '../useApi';
import { RecordingsDialog } from './tools/RecordingsDialog';
import { formatSize } from './words';

export function RecordingBanner(): ReactElement {
  const { recorder } = useApi();
  const size = useTopic('recorder.current', (current) => current && formatSize(current.sizeBytes));
  const failure = useTopic('recorder.failure');
  const [isListOpen, setListOpen] = useState(false);
  const openList = (): void => setListOpen(true);
  return (
    <>
      {failure && (
        <Banner
          tone="danger"
          message={failure}
          action={{ label: 'Recordings', onPress: openList }}
          onDismiss={() => void recorder.dismissFailure()}
        />
      )}
      {/* Not a Banner, which a screen reader would read out at every change of size. */}
      {size && !failure && (
        <Pinned name="Recording">
          <Row gap="md" style={styles.strip}>
            <Icon icon={CircleDot} color="danger" />
            <Text
              variant="note"
              color="ink"
              mono
              style={styles.progress}
            >{`Recording, ${size}`}</Text>
            <Button
              variant="quiet"
              label="Finish"
              aria-label="Finish recording"
              onPress={() => void recorder.stop().then(openList)}
            />
          </Row>
        </Pinned>
      )}
      {isListOpen && <RecordingsDialog onClose={() => setListOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  progress: { flex: 1 },
  strip: {
    paddingLeft: theme.space.lg,
    paddingRight: theme.space.xs,
    backgroundColor: theme.colors.traceWash,
  },
}));
