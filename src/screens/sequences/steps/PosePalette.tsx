import { useRef, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { StepRef } from '../../../api/sequences';
import { Button, report, Row, Text } from '../../../ui';
import { FoundPoses } from '../../poses/FoundPoses';
import { useApi } from '../../useApi';
import type { EditorProps } from '../editor/editorProps';
import { nextStepNumber } from '../sequenceWords';

const SHARE_OF_WINDOW = 0.3;

/** One tap a step. */
export function PosePalette(props: EditorProps & { onDone(): void }): ReactElement {
  const { sequence, selection, select, onDone } = props;
  const { addPose } = useApi().sequences;
  const maxHeight = useWindowDimensions().height * SHARE_OF_WINDOW;
  // A quick tap goes after the step that the last one made, of which the selection may not know yet.
  const adding = useRef<Promise<StepRef> | null>(null);

  async function addAfter(last: StepRef | Promise<StepRef>, poseId: string): Promise<StepRef> {
    const added = await addPose(await last, poseId);
    report(added);
    return added.ok ? added.value : last;
  }

  async function add(poseId: string): Promise<void> {
    const mine = (adding.current = addAfter(adding.current ?? selection(), poseId));
    select((await mine).stepId);
    if (adding.current === mine) adding.current = null;
  }

  return (
    <>
      <Row gap="none">
        <Text variant="note" style={styles.hint}>
          Tap a pose to add it as step {nextStepNumber(sequence)}
        </Text>
        <Button variant="quiet" label="Done" onPress={onDone} />
      </Row>
      <ScrollView nestedScrollEnabled keyboardShouldPersistTaps="handled" style={{ maxHeight }}>
        <FoundPoses>
          {(shown) => (
            <Row wrap gap="xs" align="stretch">
              {shown.map(({ id, name }) => (
                <Button
                  key={id}
                  label={name}
                  aria-label={`Add ${name}`}
                  onPress={() => add(id)}
                  style={styles.key}
                />
              ))}
            </Row>
          )}
        </FoundPoses>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  hint: { flex: 1, paddingLeft: theme.space.xs },
  key: { minWidth: 64, paddingHorizontal: theme.space.md },
}));
