import { useMemo, useState, type ReactElement } from 'react';
import { BOARD_PROFILES, type BoardName } from '../../model/boards/board';
import { TEMPLATES, type TemplateName } from '../../model/templates';
import { boardsFor, robotFrom, suggestBoard } from '../../model/templates/robotFrom';
import { buildWiring } from '../../model/joints/wiring';
import { valueOf } from '../../support/result';
import {
  Button,
  ChoiceDialog,
  Column,
  Dialog,
  Divider,
  ListRow,
  report,
  Text,
  useIsShort,
} from '../../ui';
import { Backdrop } from '../drawing/Backdrop';
import { Rehearsal } from '../drawing/Rehearsal';
import { useAppNavigation } from '../navigation/routes';
import { useApi, useTopic } from '../useApi';

export function TemplateDialog({
  name,
  onClose,
}: {
  name: TemplateName;
  onClose(): void;
}): ReactElement {
  const template = TEMPLATES[name];
  const { templates } = useApi();
  const navigation = useAppNavigation();
  const settings = useTopic('app.settings');
  const usbBoards = useTopic('connection.match')?.boards ?? [];
  const isReal = useTopic('connection.session', ({ device }) => !!device && !device.isVirtual);
  const isVirtual = useTopic('connection.session', ({ device }) => !!device?.isVirtual);
  // The board of a template that was only being tried says nothing of what the user owns.
  const preferred = isReal || settings.template === null ? [settings.board, ...usbBoards] : [];
  const [chosenBoard, chooseBoard] = useState<BoardName | null>(null);
  const [stage, setStage] = useState<'looking' | 'choosing' | 'creating'>('looking');
  const board = chosenBoard ?? suggestBoard(template, preferred);
  const boards = boardsFor(template);
  const { label, advice } = BOARD_PROFILES[board];
  const boardNote = boards.some((one) => one.name === settings.board)
    ? advice
    : `${BOARD_PROFILES[settings.board].label} cannot drive these ${template.joints.length} servos. Choose the board that you have.`;

  async function create(): Promise<void> {
    setStage('creating');
    if (!report(await templates.createRobot(name, board))) return setStage('looking');
    navigation.popTo('Tabs', { screen: 'Drive' });
    if (isReal) navigation.navigate('Wiring');
  }

  return (
    <>
      <Dialog
        flush
        title={template.title}
        onClose={onClose}
        actions={
          <Button
            variant="primary"
            label="Create robot"
            disabled={stage === 'creating'}
            onPress={create}
          />
        }
      >
        <Backdrop heightDp={useIsShort() ? 110 : 190}>
          <Showcase name={name} />
        </Backdrop>
        <Column padded>
          <Text>{template.summary}</Text>
        </Column>
        <Divider />
        <ListRow
          leadsOn
          title={`Board: ${label}`}
          note={isVirtual ? 'The virtual board stands in for it.' : boardNote}
          onPress={() => setStage('choosing')}
        />
      </Dialog>
      <ChoiceDialog
        visible={stage === 'choosing'}
        label="Board"
        options={boards.map((one) => ({ value: one.name, label: one.label }))}
        value={board}
        onChange={chooseBoard}
        onClose={() => setStage('looking')}
      />
    </>
  );
}

/** Its first sequence that goes anywhere. */
function Showcase({ name }: { name: TemplateName }): ReactElement {
  const { figure, title } = TEMPLATES[name];
  const rehearsed = useMemo(() => {
    const { board, joints, sequences } = valueOf(robotFrom(name));
    const { steps } = sequences!.find((one) => one.steps.length > 1)!;
    return { steps, wiring: buildWiring(BOARD_PROFILES[board!], joints!) };
  }, [name]);
  return <Rehearsal {...rehearsed} figure={figure} label={`${title} in motion`} />;
}
