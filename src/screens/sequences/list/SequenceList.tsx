import ChartSpline from 'lucide-react-native/icons/chart-spline';
import FileInput from 'lucide-react-native/icons/file-input';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, useState, type ReactElement } from 'react';
import { Button, Column, Divider, EmptyState, Section, Text, TextField } from '../../../ui';
import { useAppNavigation } from '../../navigation/routes';
import { useApi, useTopicFor } from '../../useApi';
import { NameDialog } from '../NameDialog';
import { SequenceRow } from './SequenceRow';

/** An import can bring a thousand, and this list shares its scrolling with the groups. */
const PAGE_LENGTH = 10;

export function SequenceList(): ReactElement {
  const { sequences } = useApi();
  const navigation = useAppNavigation();
  const [naming, setNaming] = useState(false);
  const [query, setQuery] = useState('');
  const [shownCount, setShownCount] = useState(PAGE_LENGTH);
  const list = useTopicFor('sequences.list', { query, count: shownCount });
  const { total = 0, foundCount = 0, shown = [] } = list ?? {};

  const actions = (
    <>
      <Button
        variant="quiet"
        icon={FileInput}
        label="Import"
        onPress={() => navigation.navigate('Import')}
      />
      <Button
        variant="quiet"
        icon={Plus}
        label="New"
        aria-label="New sequence"
        onPress={() => setNaming(true)}
      />
    </>
  );

  return (
    <Section title="Sequences" flush action={actions}>
      {list && total === 0 && (
        <EmptyState
          icon={ChartSpline}
          title="No sequences yet"
          message="A sequence plays poses in order: a pick-and-place, a gait, a wave. Make a new one, or import a file."
        />
      )}
      {(total > PAGE_LENGTH || query !== '') && (
        <Column padded>
          <TextField label="Find a sequence" value={query} onChangeText={setQuery} />
          {foundCount === 0 && <Text variant="note">No name contains that.</Text>}
        </Column>
      )}
      {shown.map((sequence, index) => (
        <Fragment key={sequence.id}>
          {index > 0 && <Divider />}
          <SequenceRow sequence={sequence} />
        </Fragment>
      ))}
      {foundCount > shownCount && (
        <Button
          variant="quiet"
          label={`Show more (${foundCount - shownCount} left)`}
          onPress={() => setShownCount(shownCount + PAGE_LENGTH)}
        />
      )}
      {naming && (
        <NameDialog
          title="New sequence"
          name=""
          confirmLabel="Create"
          onClose={() => setNaming(false)}
          onConfirm={async (name) => {
            const created = await sequences.create(name);
            if (created.ok) navigation.navigate('Sequence', { id: created.value.id });
            return created;
          }}
        />
      )}
    </Section>
  );
}
