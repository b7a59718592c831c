import ChartSpline from 'lucide-react-native/icons/chart-spline';
import FileInput from 'lucide-react-native/icons/file-input';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { Button, Divided, EmptyState, Section } from '../../../ui';
import { NameDialog } from '../../forms/NameDialog';
import { Found, useFinder } from '../../shelves/finding';
import { useAppNavigation } from '../../navigation/routes';
import { useApi, useTopicFor } from '../../useApi';
import { NAME_FIELD } from '../sequenceWords';
import { SHELF_ROW_DP } from '../../shelves/ShelfRow';
import { SequenceRow } from './SequenceRow';

const PAGE_LENGTH = 10;

export function SequenceList(): ReactElement {
  const { sequences } = useApi();
  const navigation = useAppNavigation();
  const [naming, setNaming] = useState(false);
  const finder = useFinder(PAGE_LENGTH);
  const list = useTopicFor('sequences.list', { query: finder.query, count: finder.count });
  const { total = 0, foundCount = 0, shown = [] } = list ?? {};
  const importing = {
    icon: FileInput,
    label: 'Import',
    onPress: () => navigation.navigate('Import'),
  };
  const adding = { icon: Plus, 'aria-label': 'New sequence', onPress: () => setNaming(true) };

  const actions = (
    <>
      <Button variant="quiet" {...importing} />
      <Button variant="quiet" label="New" {...adding} />
    </>
  );

  return (
    <>
      {list && total === 0 && (
        <EmptyState
          icon={ChartSpline}
          title="No sequences yet"
          message="A sequence plays poses in order: a pick-and-place, a gait, a wave."
        >
          <Button variant="primary" label="New sequence" {...adding} />
          <Button {...importing} />
        </EmptyState>
      )}
      {total > 0 && (
        <Section flush action={actions}>
          <Found noun="sequence" {...{ finder, total, foundCount }}>
            <Divided rowDp={SHELF_ROW_DP}>
              {shown.map((sequence) => (
                <SequenceRow key={sequence.id} sequence={sequence} />
              ))}
            </Divided>
          </Found>
        </Section>
      )}
      {naming && (
        <NameDialog
          field={NAME_FIELD}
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
    </>
  );
}
