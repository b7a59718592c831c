import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { Banner, Button, Column, IconButton, InSlices, Row, Text } from '../../ui';
import { NameDialog } from '../forms/NameDialog';
import { useAppNavigation, type RouteProps } from '../navigation/routes';
import { Gone, StackScreen } from '../navigation/StackScreen';
import { useApi, useConnected, useTopicFor, useUndoable } from '../useApi';
import { ActsSection } from './ActsSection';
import { IdlesSection } from './IdlesSection';
import { EndingSection, RepeatSection } from './RunSections';
import { describeShow, NAME_FIELD, type OpenedShow } from './showWords';
import { useShowRun } from './useShowRun';

export function ShowScreen({ route }: RouteProps<'Show'>): ReactElement {
  const show = useTopicFor('shows.opened', route.params.id);
  const filled = show?.acts.length ? show : null;
  return (
    <StackScreen
      title={show?.name ?? 'Show'}
      actions={show && <Actions show={show} />}
      notices={filled?.fault && <Banner tone="danger" message={`Cannot start: ${filled.fault}.`} />}
      footer={filled && <Footer show={filled} />}
    >
      {show === null && <Gone noun="show" />}
      {show && (
        <InSlices>
          <ActsSection show={show} />
        </InSlices>
      )}
      {filled && (
        <InSlices>
          <IdlesSection show={filled} />
          <RepeatSection show={filled} />
          <EndingSection show={filled} />
        </InSlices>
      )}
    </StackScreen>
  );
}

function Actions({ show: { id, name } }: { show: OpenedShow }): ReactElement {
  const { shows } = useApi();
  const showUndoable = useUndoable();
  const navigation = useAppNavigation();
  const [renaming, setRenaming] = useState(false);

  async function remove(): Promise<void> {
    navigation.goBack();
    showUndoable(await shows.remove(id), `Deleted "${name}"`);
  }

  return (
    <Row gap="none">
      <IconButton icon={Pencil} label="Rename" onPress={() => setRenaming(true)} />
      <IconButton icon={Trash} label="Delete show" onPress={remove} />
      {renaming && (
        <NameDialog
          field={NAME_FIELD}
          title="Rename"
          name={name}
          confirmLabel="Save"
          onConfirm={(typed) => shows.update(id, { name: typed })}
          onClose={() => setRenaming(false)}
        />
      )}
    </Row>
  );
}

const WORDS = { flexGrow: 100, flexShrink: 1, flexBasis: 140 };

function Footer({ show }: { show: OpenedShow }): ReactElement {
  const { status, button } = useShowRun(show);
  const summary = useConnected() ? describeShow(show) : 'Connect a device to start it.';
  return (
    <Row wrap>
      <Column style={WORDS}>
        <Text variant="note" color={status ? 'trace' : 'muted'} numberOfLines={2}>
          {status ?? summary}
        </Text>
      </Column>
      <Button
        {...button}
        grow
        variant={status ? 'secondary' : 'primary'}
        label={`${button.label} show`}
      />
    </Row>
  );
}
