import { useAtomValue } from 'jotai';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { Sequence } from '../../../model/sequence';
import { EmptyState } from '../../../ui';
import { useSideBySide } from '../../control/useSideBySide';
import type { RouteProps } from '../../navigation/routes';
import { StackScreen } from '../../navigation/StackScreen';
import { useEngine } from '../../useEngine';
import { BoardStrip } from '../../virtualBoard/BoardStrip';
import { PosePane } from '../pose/PosePane';
import { StepsPane } from '../steps/StepsPane';
import { PaneTabs, type PaneName } from './PaneTabs';
import { TitleActions } from './TitleActions';
import { UndoRedo } from './UndoRedo';
import { useSelection } from './useSelection';

export function SequenceScreen({ route }: RouteProps<'Sequence'>): ReactElement {
  const sequence = useAtomValue(useEngine().sequences.listAtom).find(
    ({ id }) => id === route.params.id,
  );
  if (sequence) return <Editor key={sequence.id} sequence={sequence} />;
  return (
    <StackScreen title="Sequence">
      <EmptyState icon={SearchX} title="This sequence is gone" message="Go back for the others." />
    </StackScreen>
  );
}

function Editor({ sequence }: { sequence: Sequence }): ReactElement {
  const { atoms, takes } = useEngine();
  const stepCount = sequence.steps.length;
  const selection = useSelection(stepCount);
  const sideBySide = useSideBySide();
  const [pane, setPane] = useState<PaneName>(() => {
    const recording = atoms.get(takes.stateAtom)?.sequenceId === sequence.id;
    return stepCount === 0 || recording ? 'pose' : 'steps';
  });
  const editor = { sequence, selection };
  const undoRedo = <UndoRedo id={sequence.id} />;
  const openPose = sideBySide ? undefined : () => setPane('pose');

  return (
    <StackScreen
      wide
      scroll={false}
      anchorsToasts={false}
      title={sequence.name}
      actions={
        <>
          {sideBySide && undoRedo}
          <TitleActions {...editor} />
        </>
      }
      header={
        !sideBySide && (
          <>
            <BoardStrip />
            <PaneTabs {...{ pane, stepCount }} onChange={setPane} trailing={undoRedo} />
          </>
        )
      }
    >
      <View style={styles.panes}>
        {(sideBySide || pane === 'steps') && <StepsPane {...editor} onAddSteps={openPose} />}
        {sideBySide && <View style={styles.rule} />}
        {(sideBySide || pane === 'pose') && <PosePane {...editor} showsBoard={sideBySide} />}
      </View>
    </StackScreen>
  );
}

const styles = StyleSheet.create((theme) => ({
  panes: { flex: 1, flexDirection: 'row' },
  rule: { width: 1, backgroundColor: theme.colors.rule },
}));
