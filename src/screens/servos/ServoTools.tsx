import Radar from 'lucide-react-native/icons/radar';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Button, Row, Text } from '../../ui';
import { useConnected, useTopic } from '../useApi';
import { formatChannels } from '../wording';
import { RelaxButton } from './RelaxButton';
import { ScanDialog } from './ScanDialog';

/** What the board can do besides moving, above its channels. */
export function ServoTools(): ReactElement | null {
  const { canRelax, hasFeedback } = useTopic('joints.wiring', ({ board }) => board);
  const relaxed = useTopic('servos.relaxed');
  const connected = useConnected();
  const [scanning, setScanning] = useState(false);
  if (!canRelax) return null;
  return (
    <Row wrap={hasFeedback} gap="none" style={styles.tools}>
      <RelaxButton channel={null} wakes={false} />
      <RelaxButton channel={null} wakes disabled={relaxed.length === 0} />
      {hasFeedback ? (
        <Button
          variant="quiet"
          icon={Radar}
          label="Scan"
          disabled={!connected}
          onPress={() => setScanning(true)}
        />
      ) : (
        <Text variant="note" numberOfLines={2} style={styles.note}>
          {relaxed.length > 0 && `Relaxed: ${formatChannels(relaxed)}`}
        </Text>
      )}
      {scanning && <ScanDialog onClose={() => setScanning(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  tools: {
    paddingHorizontal: theme.space.xs,
    borderBottomWidth: 1,
    borderColor: theme.colors.rule,
  },
  note: { flex: 1, textAlign: 'right', paddingRight: theme.space.sm },
}));
