import FileInput from 'lucide-react-native/icons/file-input';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import type { ImportPreview } from '../../api/files';
import { Banner, Button, EmptyState, ListRow, Section, showError, showToast, Text } from '../../ui';
import { useAppNavigation } from '../navigation/routes';
import { StackScreen } from '../navigation/StackScreen';
import { useApi } from '../useApi';
import { countOf } from '../wording';
import { PreviewSections } from './PreviewSections';
import { QuestionSection } from './QuestionSection';
import { useImport } from './useImport';

/** The set-up may be far down the page, so what happens to it is said beside the button. */
function summarise(preview: ImportPreview): string {
  const { asNewRobot, changesAnything, setupChanges, withSetup } = preview;
  if (asNewRobot)
    return 'Importing moves no servo. It opens the new robot, which stops whatever is moving.';
  const hasSetup = setupChanges.length > 0;
  if (!changesAnything)
    return hasSetup ? 'Tick the box to take its set-up.' : 'There is nothing new to import.';
  if (!hasSetup) return 'Importing moves no servo.';
  return `Importing moves no servo, and ${withSetup ? "takes the file's" : 'keeps your'} set-up.`;
}

export function ImportScreen(): ReactElement {
  const navigation = useAppNavigation();
  const api = useApi();
  const flow = useImport();
  const { fileName, format, questions, preview, error, busy } = flow;
  const pick = (): void => void flow.pick();

  // It is refused while servos move, so it stays on offer.
  async function undo(number: number): Promise<void> {
    const undone = await api.app.undo(number);
    if (!undone.ok) showError(undone.reason, { label: 'Undo', onPress: () => undo(number) });
  }

  async function confirm(): Promise<void> {
    const count = preview?.sequences.length ?? 0;
    const robotName = preview?.asNewRobot ? preview.newRobotName : null;
    const done = await flow.confirm();
    if (!done.ok) return;
    const imported = robotName ?? (count > 0 ? countOf(count, 'sequence') : fileName);
    showToast(`Imported ${imported}`, { label: 'Undo', onPress: () => undo(done.value) });
    if (!navigation.isFocused()) return;
    if (count > 0) navigation.popTo('Tabs', { screen: 'Groups', params: { shelf: 'Sequences' } });
    else if (robotName) navigation.popToTop();
    else navigation.goBack();
  }

  const fault = error && `${fileName ? `${fileName}: ` : ''}${error}`;
  const footer = preview && (
    <>
      <Text variant="note">{summarise(preview)}</Text>
      <Button
        label={busy ? 'Working…' : 'Import'}
        variant="primary"
        disabled={busy || !preview.changesAnything}
        onPress={() => void confirm()}
      />
    </>
  );

  return (
    <StackScreen
      title="Import"
      notices={fault && format && <Banner tone="danger" message={fault} />}
      footer={footer}
    >
      {fileName && format ? (
        <Section flush>
          <ListRow
            icon={FileText}
            title={fileName}
            note={busy && !preview ? 'Reading…' : format}
            trailing={
              <Button
                label="Change"
                aria-label="Change file"
                variant="quiet"
                disabled={busy}
                onPress={pick}
              />
            }
          />
        </Section>
      ) : (
        <EmptyState
          icon={FileInput}
          title={error ? 'Nothing was imported' : 'Bring in sequences or a whole robot'}
          error={fault}
          message="Choose a rig file, command lines, or a file from Blender, LeRobot, Lynxmotion, Maestro or RTrobot. You see what it holds before anything changes."
        >
          <Button
            label={busy && fileName ? 'Reading…' : 'Choose a file'}
            variant="primary"
            disabled={busy}
            onPress={pick}
          />
        </EmptyState>
      )}
      {questions?.map((question) => (
        <QuestionSection key={question.key} question={question} flow={flow} />
      ))}
      <PreviewSections {...flow} />
    </StackScreen>
  );
}
