import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import type { Result } from '../../support/result';
import { Button, Checkbox, Column, Dialog, report, Text } from '../../ui';
import { Found, useFinder } from '../shelves/finding';
import { describeSteps } from '../sequences/sequenceWords';
import { useTopicFor } from '../useApi';

const PAGE_LENGTH = 20;

interface AddSequencesProps {
  title: string;
  /** The first action of an empty show. */
  primary?: boolean;
  /** In the order in which they were ticked. */
  onAdd(sequenceIds: string[]): Promise<Result<unknown>>;
}

export function AddSequences({ title, primary, onAdd }: AddSequencesProps): ReactElement {
  const [picked, setPicked] = useState<string[] | null>(null);

  function add(sequenceIds: string[]): void {
    setPicked(null);
    void onAdd(sequenceIds).then(report);
  }

  return (
    <>
      <Button
        variant={primary ? 'primary' : 'quiet'}
        icon={Plus}
        label={primary ? title : 'Add'}
        aria-label={title}
        onPress={() => setPicked([])}
      />
      {picked && (
        <Dialog
          flush
          title={title}
          onClose={() => setPicked(null)}
          actions={
            <Button
              variant="primary"
              label={picked.length > 1 ? `Add ${picked.length}` : 'Add'}
              disabled={picked.length === 0}
              onPress={() => add(picked)}
            />
          }
        >
          <Choices picked={picked} onChange={setPicked} />
        </Dialog>
      )}
    </>
  );
}

function Choices(props: { picked: string[]; onChange(picked: string[]): void }): ReactElement {
  const { picked, onChange } = props;
  const finder = useFinder(PAGE_LENGTH);
  const list = useTopicFor('sequences.list', { query: finder.query, count: finder.count });
  const { total = 0, foundCount = 0, shown = [] } = list ?? {};
  return (
    <Found noun="sequence" {...{ finder, total, foundCount }}>
      <Column padded gap="none">
        {list && total === 0 && (
          <Text color="muted">There are no sequences yet. Make one under Groups, Sequences.</Text>
        )}
        {shown.map((sequence) => (
          <Checkbox
            key={sequence.id}
            label={sequence.name}
            note={describeSteps(sequence)}
            value={picked.includes(sequence.id)}
            onChange={(isOn) =>
              onChange(isOn ? [...picked, sequence.id] : picked.filter((id) => id !== sequence.id))
            }
          />
        ))}
      </Column>
    </Found>
  );
}
