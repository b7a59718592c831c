import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import type { ServoGroup } from '../../model/poses/group';
import { Button, FieldError, NumberInput, report, Row, Text } from '../../ui';
import { useApi, useConnected } from '../useApi';
import { EndRepeat } from './RepeatProgress';
import type { RunGroups } from './useGroupRun';

interface RunControlsProps {
  group: ServoGroup;
  /** The limits exclude its pose. */
  excluded: boolean;
  onRun: RunGroups;
}

export function RunControls({ group, excluded, onRun }: RunControlsProps): ReactElement {
  const { groups } = useApi();
  const connected = useConnected();
  const [fault, setFault] = useState<string | null>(null);
  const { slot, repeat } = group;

  async function run(): Promise<void> {
    if (fault === null) report(await onRun([slot]));
  }

  return (
    <>
      <Row wrap>
        <Text variant="note" color="ink">
          Repeat
        </Text>
        <NumberInput
          label={`Repeat group ${slot}`}
          value={repeat}
          invalid={fault !== null}
          onCommit={(typed) => groups.setRepeat(slot, typed)}
          onFault={setFault}
          style={styles.count}
        />
        <Row style={styles.buttons}>
          <EndRepeat slot={slot} />
          <Button
            variant="primary"
            icon={Play}
            label="Run"
            aria-label={`Run group ${slot}`}
            disabled={!connected || excluded}
            onPress={run}
          />
        </Row>
      </Row>
      {fault !== null && <FieldError message={fault} />}
    </>
  );
}

const styles = StyleSheet.create((_, runtime) => ({
  count: { width: 28 + 20 * runtime.fontScale, paddingHorizontal: 0, textAlign: 'center' },
  buttons: { flexGrow: 1, justifyContent: 'flex-end' },
}));
