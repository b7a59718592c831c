import Redo from 'lucide-react-native/icons/redo-2';
import SearchX from 'lucide-react-native/icons/search-x';
import Undo from 'lucide-react-native/icons/undo-2';
import { memo, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { EmptyState, IconButton, Row } from '../../../ui';
import { useSideBySide } from '../../control/useSideBySide';
import type { RouteProps } from '../../navigation/routes';
import { StackScreen } from '../../navigation/StackScreen';
import { useApi, useTopic, useTopicFor } from '../../useApi';
import { BoardStrip } from '../../virtualBoard/BoardStrip';
import { PosePane } from '../pose/PosePane';
import { StepsPane } from '../steps/StepsPane';
import type { EditorProps } from './editorProps';
import { PaneTabs, type PaneName } from './PaneTabs';
import { TitleActions } from './TitleActions';

export function SequenceScreen({ route }: RouteProps<'Sequence'>): ReactElement {
  const [stepId, select] = useState<number | null>(null);
  const { id } = route.params;
  const selection = useMemo(() => ({ id, stepId }), [id, stepId]);
  // A deferred render gives way to moves, which share its thread on a phone.
  const sequence = useDeferredValue(useTopicFor('sequences.opened', selection));
  if (sequence) return <Editor {...{ sequence, selection, select }} />;
  return (
    <StackScreen title="Sequence">
      {sequence === null && (
        <EmptyState
          icon={SearchX}
          title="This sequence is gone"
          message="Go back for the others."
        />
      )}
    </StackScreen>
  );
}

const Editor = memo(function Editor(editor: EditorProps) {
  const { id, name, stepCount, canUndo, canRedo } = editor.sequence;
  const { undo, redo } = useApi().sequences;
  const sideBySide = useSideBySide();
  const recording = useTopic('sequences.take', (take) => take?.sequenceId === id);
  const [pane, setPane] = useState<PaneName>(stepCount === 0 || recording ? 'pose' : 'steps');
  const undoRedo = (
    <Row gap="none">
      <IconButton icon={Undo} label="Undo edit" disabled={!canUndo} onPress={() => undo(id)} />
      <IconButton icon={Redo} label="Redo edit" disabled={!canRedo} onPress={() => redo(id)} />
    </Row>
  );
  const openPose = sideBySide ? undefined : () => setPane('pose');

  return (
    <StackScreen
      wide
      scroll={false}
      showsNotices={false}
      title={name}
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
});

const styles = StyleSheet.create((theme) => ({
  panes: { flex: 1, flexDirection: 'row' },
  rule: { width: 1, backgroundColor: theme.colors.rule },
}));
