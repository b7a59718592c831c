import { memo, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { steerableChannels } from '../../../model/wiring';
import { Column, Skippable, Text } from '../../../ui';
import { ChannelRow } from '../../control/ChannelRow';
import { MoveButtons, MoveTime } from '../../control/MoveControls';
import { ServoTools } from '../../servos/ServoTools';
import { useTopic, useWiring } from '../../useApi';
import { BoardStrip } from '../../virtualBoard/BoardStrip';
import { Pane } from '../editor/Pane';
import type { EditorProps } from '../editor/editorProps';
import { CaptureBar } from './CaptureBar';
import { RecordingBar } from './RecordingBar';

/** Control's own sliders, so that posing and capturing need no trip between tabs. */
export function PosePane(props: EditorProps & { showsBoard: boolean }): ReactElement {
  const { showsBoard, sequence } = props;
  const recording = useTopic('sequences.take', (take) => take?.sequenceId === sequence.id);
  return (
    <Pane tools={recording ? <RecordingBar {...props} /> : <CaptureBar {...props} />}>
      {showsBoard && <BoardStrip />}
      <Sliders />
    </Pane>
  );
}

const Sliders = memo(function Sliders() {
  const channels = steerableChannels(useWiring());
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <Skippable label="Skip the channels">
        <ServoTools />
        {channels.map((channel) => (
          <ChannelRow key={channel.joint.channel} wired={channel} roomy={false} />
        ))}
      </Skippable>
      <Column padded gap="sm">
        <MoveTime />
        <MoveButtons />
        <Text variant="note">
          A step takes the channels that are switched on or, with none on, all that have been moved.
          Its time is the move time, until you edit it.
        </Text>
      </Column>
    </ScrollView>
  );
});
