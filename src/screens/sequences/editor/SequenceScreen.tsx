import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { memo, useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { StepRef } from '../../../api/sequences';
import { IconButton, Row, Segments, useIsOnSide, useLatest, useSideBySide } from '../../../ui';
import { useDrawing, DrawingToggle } from '../../drawing/useDrawing';
import type { RouteProps } from '../../navigation/routes';
import { Gone, StackScreen } from '../../navigation/StackScreen';
import { useApi, useTopic, useTopicFor } from '../../useApi';
import { PosePane } from '../pose/PosePane';
import { SelectionForm, type FormName } from '../steps/SelectionForm';
import { StepsPane } from '../steps/StepsPane';
import { TappedStep, type EditorProps } from './editorProps';
import { TitleActions } from './TitleActions';

type PaneName = 'steps' | 'pose';

export function SequenceScreen({ route }: RouteProps<'Sequence'>): ReactElement {
  const { id, stepId = null, addsPoses = false } = route.params;
  const [ends, setEnds] = useState<Omit<StepRef, 'id'>>({ stepId, throughId: null });
  const [form, setForm] = useState<FormName | null>(null);
  const selection = useMemo(() => ({ id, ...ends }), [id, ends]);
  const latest = useLatest(selection);
  const readSelection = useCallback(() => latest.current, [latest]);
  const select = useCallback<EditorProps['select']>(
    (stepId, throughId = null) => setEnds({ stepId, throughId }),
    [],
  );
  // A deferred render gives way to moves, which share its thread on a phone.
  const sequence = useDeferredValue(useTopicFor('sequences.opened', selection));
  return (
    <TappedStep value={ends.throughId ? null : ends.stepId}>
      {sequence ? (
        <Editor
          {...{ sequence, select, addsPoses }}
          selection={readSelection}
          onOpenForm={setForm}
        />
      ) : (
        <Unopened isGone={sequence === null} />
      )}
      {form && (
        <SelectionForm name={form} {...{ sequence, selection }} onClose={() => setForm(null)} />
      )}
    </TappedStep>
  );
}

const Unopened = memo(function Unopened({ isGone }: { isGone: boolean }) {
  return <StackScreen title="Sequence">{isGone && <Gone noun="sequence" />}</StackScreen>;
});

interface OpenedProps extends EditorProps {
  /** It opens with the poses laid out. */
  addsPoses: boolean;
  onOpenForm(name: FormName): void;
}

const Editor = memo(function Editor({ addsPoses, onOpenForm, ...editor }: OpenedProps) {
  const { id, name, stepCount, keyCount, canUndo, canRedo } = editor.sequence;
  const { undo, redo } = useApi().sequences;
  const isOnSide = useIsOnSide();
  const isStacked = !useSideBySide();
  const showsBoth = !isStacked && !isOnSide;
  const { drawing } = useDrawing();
  const recording = useTopic('sequences.take', (take) => take?.sequenceId === id);
  const [pane, setPane] = useState<PaneName>(
    (stepCount + keyCount === 0 && !addsPoses) || recording ? 'pose' : 'steps',
  );
  const [isAdding, setAdding] = useState(addsPoses);
  const panes = [
    { value: 'pose', label: 'Pose' },
    { value: 'steps', label: `Steps (${stepCount})` },
  ] as const;
  const keys = (
    <Row gap="none">
      <IconButton icon={Undo} label="Undo edit" disabled={!canUndo} onPress={() => undo(id)} />
      <IconButton icon={Redo} label="Redo edit" disabled={!canRedo} onPress={() => redo(id)} />
      <DrawingToggle />
    </Row>
  );
  const tabs = (
    <Segments
      role="tab"
      label="Pane"
      options={panes}
      value={pane}
      onChange={setPane}
      trailing={isStacked && keys}
    />
  );
  const openPose = showsBoth ? undefined : () => setPane('pose');

  function addPoses(): void {
    setPane('steps');
    setAdding(true);
  }

  return (
    <StackScreen
      wide
      scroll={false}
      showsNotices={false}
      title={name}
      actions={
        <>
          {isOnSide && <View style={styles.tabs}>{tabs}</View>}
          {!isStacked && keys}
          <TitleActions {...editor} onAddPoses={addPoses} />
        </>
      }
      drawing={isStacked && drawing}
      header={isStacked && tabs}
    >
      <View style={styles.panes}>
        {(showsBoth || pane === 'steps') && (
          <StepsPane {...editor} {...{ isAdding, setAdding, onOpenForm }} onAddSteps={openPose} />
        )}
        {showsBoth && <View style={styles.rule} />}
        {(showsBoth || pane === 'pose') && <PosePane {...editor} drawing={showsBoth && drawing} />}
      </View>
    </StackScreen>
  );
});

const styles = StyleSheet.create((theme) => ({
  panes: { flex: 1, flexDirection: 'row' },
  tabs: { width: '26%', marginBottom: -theme.space.xs - 1, alignSelf: 'flex-end' },
  rule: { width: 1, backgroundColor: theme.colors.rule },
}));
