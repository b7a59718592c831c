import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Button, Divider, EmptyState } from '../../../ui';
import { useDrawing } from '../../drawing/useDrawing';
import { OnlyKeys } from '../../timeline/fromSteps';
import { useTopic } from '../../useApi';
import { Pane } from '../editor/Pane';
import type { EditorProps } from '../editor/editorProps';
import { PlaybackNotices } from '../playback/PlaybackNotices';
import { TransportBar } from '../playback/TransportBar';
import { SequencePlot } from '../plot/SequencePlot';
import { PosePalette } from './PosePalette';
import type { FormName } from './SelectionForm';
import { StepList } from './StepList';
import { StepTools } from './StepTools';

/** On a lower screen the list would leave the plot a sliver. */
const PLOT_FROM_HEIGHT_DP = { alone: 560, underDrawing: 700 };
const SIX_TOOLS_DP = 305;
/** A list that grows past this measures its rows afresh. */
const LONG_FROM_STEPS = 2000;
const LIST = { flexGrow: 1, flexShrink: 1, flexBasis: 180 };
const FILL = { flexGrow: 1 };
const FROM_SLIDERS = 'Pose the robot with the sliders and capture a step, or record it moving.';
const FROM_POSES = 'Tap the poses in the order in which they should play.';

interface StepsPaneProps extends EditorProps {
  /** The poses are laid out in the place of the tools. */
  isAdding: boolean;
  setAdding(isAdding: boolean): void;
  onOpenForm(name: FormName): void;
  /** Not given when the sliders are already in view. */
  onAddSteps?(): void;
}

export function StepsPane(props: StepsPaneProps): ReactElement {
  const { isAdding, setAdding, onAddSteps, onOpenForm, ...editor } = props;
  const { id, stepCount, keyCount, selected } = editor.sequence;
  const { drawing, isSplit } = useDrawing();
  const showsPlot =
    useWindowDimensions().height >=
    PLOT_FROM_HEIGHT_DP[drawing && !isSplit ? 'underDrawing' : 'alone'];
  const hasPoses = useTopic('poses.all', (poses) => poses.length > 0);

  function finishAdding(): void {
    setAdding(false);
    editor.select(null);
  }
  const palette = isAdding && hasPoses && <PosePalette {...editor} onDone={finishAdding} />;

  if (stepCount === 0 && keyCount > 0 && !palette) {
    return (
      <Pane leastColumnDp={SIX_TOOLS_DP} tools={<TransportBar id={id} />}>
        <ScrollView contentContainerStyle={FILL}>
          <OnlyKeys {...{ id, keyCount }} />
        </ScrollView>
      </Pane>
    );
  }
  if (stepCount === 0) {
    return (
      <Pane tools={palette}>
        <ScrollView contentContainerStyle={FILL}>
          <EmptyState
            icon={ListPlus}
            title="No steps yet"
            message={palette ? FROM_POSES : FROM_SLIDERS}
          >
            {!palette && hasPoses && (
              <Button label="Pick from poses" onPress={() => setAdding(true)} />
            )}
            {!palette && onAddSteps && (
              <Button variant="primary" label="Pose the robot" onPress={onAddSteps} />
            )}
          </EmptyState>
        </ScrollView>
      </Pane>
    );
  }

  const tools = palette || (
    <>
      {selected && (
        <>
          <StepTools {...editor} {...{ selected, onOpenForm }} />
          <Divider />
        </>
      )}
      <TransportBar id={id} />
    </>
  );
  return (
    <Pane
      leastColumnDp={SIX_TOOLS_DP}
      tools={tools}
      notices={!palette && <PlaybackNotices {...editor} />}
    >
      {showsPlot && !palette && <SequencePlot {...editor} />}
      <View style={LIST}>
        <StepList key={String(stepCount > LONG_FROM_STEPS)} {...editor} offersRange={!palette} />
      </View>
    </Pane>
  );
}
