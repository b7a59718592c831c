import { useAtomValue } from 'jotai';
import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { useMemo, type ReactElement } from 'react';
import { Banner, Button, Dialog, Divider, IconButton, Row, Text } from '../../ui';
import type { RouteProps } from '../navigation/routes';
import { Gone, StackScreen } from '../navigation/StackScreen';
import { useTransport } from '../sequences/playback/useTransport';
import { useApi, useTopicFor } from '../useApi';
import { createDesk, type Desk, type DeskProps } from './desk';
import { DeskLayout } from './DeskLayout';
import { TakeActions, TakeDesk } from './take/TakeDesk';
import { useTake, useTakeToast } from './take/useTake';
import { Caption } from './tools/Caption';
import { EditTools } from './tools/EditTools';
import { Transport } from './tools/Transport';
import { ViewMenu } from './tools/ViewMenu';

export function TimelineScreen({ route }: RouteProps<'Timeline'>): ReactElement {
  const { id } = route.params;
  const api = useApi();
  const desk = useMemo(() => createDesk(id, api), [id, api]);
  const opened = useTopicFor('timeline.opened', id);
  const take = useTake(id);
  useTakeToast(id);

  const takeTitle = take && (take.count > 0 ? 'Get ready' : 'Recording');
  return (
    <StackScreen
      wide
      scroll={false}
      showsNotices={!opened}
      title={takeTitle ?? opened?.name ?? 'Timeline'}
      actions={take ? <TakeActions take={take} /> : opened && <Actions {...{ desk, opened }} />}
    >
      {opened === null && <Gone noun="sequence" />}
      {opened &&
        (take ? <TakeDesk {...{ desk, opened, take }} /> : <EditDesk {...{ desk, opened }} />)}
      <ConvertQuestion desk={desk} />
    </StackScreen>
  );
}

function Actions(props: DeskProps): ReactElement {
  const { id, canUndo, canRedo } = props.opened;
  const { undo, redo } = useApi().sequences;
  return (
    <Row gap="none">
      <IconButton icon={Undo} label="Undo edit" disabled={!canUndo} onPress={() => undo(id)} />
      <IconButton icon={Redo} label="Redo edit" disabled={!canRedo} onPress={() => redo(id)} />
      <ViewMenu {...props} />
    </Row>
  );
}

function EditDesk(props: DeskProps): ReactElement {
  return (
    <DeskLayout {...props} notices={<RunNotice {...props} />}>
      <Caption {...props} />
      <EditTools {...props} />
      <Divider />
      <Transport {...props} />
    </DeskLayout>
  );
}

function RunNotice({ opened: { id, fault } }: DeskProps): ReactElement | null {
  const { dismissEnding } = useApi().sequences;
  const { endedAt } = useTransport(id);
  if (fault) return <Banner tone="danger" message={`Cannot play, because of ${fault}.`} />;
  if (!endedAt) return null;
  return (
    <Banner
      tone="warning"
      message={`Ended early at ${endedAt}.`}
      onDismiss={() => dismissEnding(id)}
    />
  );
}

function ConvertQuestion({ desk }: { desk: Desk }): ReactElement | null {
  const question = useAtomValue(desk.question);
  if (!question) return null;
  const decline = (): void => question.answer(false);
  const actions = (
    <>
      <Button variant="quiet" label="Keep the steps" onPress={decline} />
      <Button variant="primary" label="Turn into keys" onPress={() => question.answer(true)} />
    </>
  );
  return (
    <Dialog title="Turn the steps into keys?" actions={actions} onClose={decline}>
      <Text>
        This lane is drawn from the steps, which move joints together. With keys, each joint has its
        own timing, but the step list goes, with its names and its links to poses. Undo brings it
        back.
      </Text>
    </Dialog>
  );
}
