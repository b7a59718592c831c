import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button, Divider, EmptyState } from '../../../ui';
import { Pane } from '../editor/Pane';
import type { EditorProps } from '../editor/editorProps';
import { PlaybackNotices } from '../playback/PlaybackNotices';
import { TransportBar } from '../playback/TransportBar';
import { SequencePlot } from '../plot/SequencePlot';
import { StepList } from './StepList';
import { StepTools } from './StepTools';

/** On a phone on its side, the plot would leave no room for the list. */
const PLOT_FROM_HEIGHT_DP = 480;
/** A list that grows past this measures its rows afresh. */
const LONG_FROM_STEPS = 2000;
const LIST = { flexGrow: 1, flexShrink: 1, flexBasis: 130 };

interface StepsPaneProps extends EditorProps {
  /** Not given when the sliders are already in view. */
  onAddSteps?(): void;
}

export function StepsPane({ onAddSteps, ...editor }: StepsPaneProps): ReactElement {
  const { sequence } = editor;
  const isLow = useWindowDimensions().height < PLOT_FROM_HEIGHT_DP;
  if (sequence.stepCount === 0) {
    return (
      <Pane tools={null}>
        <EmptyState
          icon={ListPlus}
          title="No steps yet"
          message="Pose the robot with the sliders and capture a step, or record it moving."
        >
          {onAddSteps && <Button variant="primary" label="Pose the robot" onPress={onAddSteps} />}
        </EmptyState>
      </Pane>
    );
  }

  const tools = (
    <>
      {sequence.selected && (
        <>
          <StepTools {...editor} />
          <Divider />
        </>
      )}
      <TransportBar id={sequence.id} />
    </>
  );
  return (
    <Pane tools={tools} notices={<PlaybackNotices {...editor} />}>
      {!isLow && <SequencePlot {...editor} />}
      <View style={LIST}>
        <StepList key={String(sequence.stepCount > LONG_FROM_STEPS)} {...editor} />
      </View>
    </Pane>
  );
}
