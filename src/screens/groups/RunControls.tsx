import Play from 'lucide-react-native/icons/play';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import type { ServoGroup } from '../../model/group';
import { Button, FieldError, NumberInput, report, Row, Text } from '../../ui';
import { useConnected } from '../connection/useConnected';
import { useEngine } from '../useEngine';
import { EndRepeat } from './RepeatProgress';
import type { RunGroups } from './useGroupRun';

interface RunControlsProps {
  group: ServoGroup;
  /** The limits exclude its pose. */
  excluded: boolean;
  onRun: RunGroups;
}

export function RunControls({ group, excluded, onRun }: RunControlsProps): ReactElement {
  const { groups, library } = useEngine();
  const connected = useConnected();
  const [fault, setFault] = useState<string | null>(null);
  const refusedCount = useRef(false);
  const { slot } = group;

  // The press that runs it may also be the one that commits the count, with no render between.
  function run(): void {
    const repeat = library.groups.all().find(({ id }) => id === group.id)?.repeat ?? 1;
    if (!refusedCount.current) report(onRun({ groups: [slot], count: repeat > 1 ? repeat : null }));
  }

  return (
    <>
      <Row wrap>
        <Text variant="note" color="ink">
          Repeat
        </Text>
        <NumberInput
          label={`Repeat group ${slot}`}
          value={group.repeat}
          invalid={fault !== null}
          onCommit={(repeat) => groups.setRepeat(slot, repeat)}
          onFault={(message) => {
            refusedCount.current = message !== null;
            setFault(message);
          }}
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
