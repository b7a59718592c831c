import type { ReactElement } from 'react';
import type { ValueOf } from '../../client/types';
import { Button, Column, Dialog, FieldError, Meter, Text, type DialogProps } from '../../ui';
import { useApi } from '../useApi';
import { countOf } from '../wording';

const CHECKS = {
  'read back': 'Each one read back as it was written.',
  counted: 'The board counts as many, but cannot read them back.',
  acknowledged: 'The board confirmed each one, but cannot read them back.',
};
const PHASES = { writing: 'Writing', checking: 'Checking' };

type Props = Pick<DialogProps, 'title' | 'onClose'> & {
  status: NonNullable<ValueOf<'boardMemory.status'>>;
};

export function StoreProgress({ title, onClose, status }: Props): ReactElement {
  const { phase, doneCount, stepCount, outcome } = status;
  const { boardMemory } = useApi();

  function close(): void {
    onClose();
    void boardMemory.dismiss();
  }

  const [label, onPress] = !outcome
    ? ['Cancel', () => boardMemory.cancel()]
    : outcome.ok
      ? ['Done', close]
      : ['Start again', () => boardMemory.dismiss()];

  return (
    <Dialog title={title} onClose={close} actions={<Button {...{ label, onPress }} />}>
      {!outcome && (
        <Column
          role="progressbar"
          aria-label={PHASES[phase]}
          aria-valuemax={stepCount}
          aria-valuenow={doneCount}
        >
          <Text>
            {PHASES[phase]}: {doneCount} of {countOf(stepCount, 'step')}. Keep the board connected.
          </Text>
          <Meter fraction={doneCount / stepCount} />
        </Column>
      )}
      {outcome?.ok === false && (
        <FieldError message={`Storing did not finish: ${outcome.reason}.`} />
      )}
      {outcome?.ok && (
        <Column role="status">
          <Text>
            Stored {countOf(stepCount, 'step')}. {CHECKS[outcome.value.check]}
          </Text>
          <Text variant="note">The board plays them when anything sends it this line:</Text>
          <Text variant="title" mono selectable>
            {outcome.value.playLine}
          </Text>
        </Column>
      )}
    </Dialog>
  );
}
