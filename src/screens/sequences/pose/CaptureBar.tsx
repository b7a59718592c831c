import CircleDot from 'lucide-react-native/icons/circle-dot';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import type { Step } from '../../../model/sequence';
import { report, Row, showError, showToast, Text } from '../../../ui';
import { useConnected } from '../../connection/useConnected';
import { LiveSwitch } from '../../control/MoveControls';
import { useTopic } from '../../useApi';
import { useEngine } from '../../useEngine';
import { listChannels } from '../../wording';
import type { EditorProps } from '../editor/useSelection';
import { Tool } from '../Tool';

const FILL = { flex: 1 };
const INSET = { paddingHorizontal: 8 };

export function CaptureBar({ sequence: { id, steps }, selection }: EditorProps): ReactElement {
  const { control, sequences, takes } = useEngine();
  const connected = useConnected();
  const captured = useTopic('control.captured');
  const { index } = selection;
  const nextIndex = index === null ? steps.length : index + 1;

  function withPresentStep(act: (step: Step) => void): void {
    const present = sequences.presentStep();
    if (present.ok) act(present.value);
    else showError(present.reason);
  }

  function capture(step: Step): void {
    if (report(sequences.insertSteps(id, [step], nextIndex))) selection.select(nextIndex);
  }

  function update({ pose }: Step): void {
    if (index === null) return;
    const updated = sequences.updateStep(id, index, {
      pose: { ...steps.at(index)?.pose, ...pose },
    });
    if (report(updated)) showToast(`Step ${index + 1} now has this pose`);
  }

  function record(): void {
    // Only what reaches the board is recorded.
    if (report(takes.start(id))) control.setLive(true);
  }

  return (
    <>
      <Row gap="lg" style={INSET}>
        <Text variant="note" style={FILL}>
          {captured.length > 0
            ? `Captures ${listChannels(captured)}`
            : 'Move a slider or switch on a channel'}
        </Text>
        <LiveSwitch />
      </Row>
      <Row gap="xs">
        <Tool icon={CircleDot} label="Record" disabled={!connected} onPress={record} />
        <Tool
          icon={RefreshCw}
          label={index === null ? 'Update' : `Update ${index + 1}`}
          disabled={index === null}
          onPress={() => withPresentStep(update)}
        />
        <Tool
          primary
          icon={Plus}
          label={`Capture step ${nextIndex + 1}`}
          onPress={() => withPresentStep(capture)}
        />
      </Row>
    </>
  );
}
