import Drama from 'lucide-react-native/icons/drama';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { Button, Divided, EmptyState, IconButton, Section, Tag, Text } from '../../ui';
import { NameDialog } from '../forms/NameDialog';
import { FoundAmong } from '../shelves/finding';
import { SHELF_ROW_DP, ShelfRow } from '../shelves/ShelfRow';
import { useAppNavigation } from '../navigation/routes';
import { useApi, useTopic, useTopicFor } from '../useApi';
import { describeShow, NAME_FIELD, type OpenedShow } from './showWords';
import { useShowRun } from './useShowRun';

const PAGE_LENGTH = 10;

export function ShowList(): ReactElement {
  const { shows } = useApi();
  const navigation = useAppNavigation();
  const names = useTopic('shows.names');
  const [naming, setNaming] = useState(false);
  const newShow = { icon: Plus, 'aria-label': 'New show', onPress: () => setNaming(true) };

  return (
    <>
      {names.length === 0 ? (
        <EmptyState
          icon={Drama}
          title="No shows yet"
          message="A show plays your sequences one after another, for hours if you like, and blinks and glances in between."
        >
          <Button variant="primary" label="New show" {...newShow} />
        </EmptyState>
      ) : (
        <Section flush action={<Button variant="quiet" label="New" {...newShow} />}>
          <FoundAmong all={names} noun="show" pageLength={PAGE_LENGTH}>
            {(shown) => (
              <Divided rowDp={SHELF_ROW_DP}>
                {shown.map(({ id }) => (
                  <LoadedRow key={id} id={id} />
                ))}
              </Divided>
            )}
          </FoundAmong>
        </Section>
      )}
      {naming && (
        <NameDialog
          field={NAME_FIELD}
          title="New show"
          name=""
          confirmLabel="Create"
          onClose={() => setNaming(false)}
          onConfirm={async (name) => {
            const created = await shows.create(name);
            if (created.ok) navigation.navigate('Show', { id: created.value });
            return created;
          }}
        />
      )}
    </>
  );
}

function LoadedRow({ id }: { id: string }): ReactElement | null {
  const show = useTopicFor('shows.opened', id);
  return show ? <ShowRow show={show} /> : null;
}

function ShowRow({ show }: { show: OpenedShow }): ReactElement {
  const { id, name, acts, fault } = show;
  const navigation = useAppNavigation();
  const { status, button } = useShowRun(show);
  return (
    <ShelfRow
      name={name}
      tags={status && <Tag label="Running" color="trace" />}
      trailing={
        <IconButton
          {...button}
          label={`${button.label} ${name}`}
          variant={status ? 'primary' : 'secondary'}
        />
      }
      onPress={() => navigation.navigate('Show', { id })}
    >
      <Text variant="note" numberOfLines={1}>
        {status ?? describeShow(show)}
      </Text>
      {fault && acts.length > 0 && (
        <Text variant="note" color="danger">
          Cannot start: {fault}
        </Text>
      )}
    </ShelfRow>
  );
}
