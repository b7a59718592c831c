import { useState, type ReactElement } from 'react';
import type { MemoryTraits } from '../../model/boards/board';
import { findPlaceFault, type PowerUp } from '../../model/boards/storedSteps';
import {
  Banner,
  Button,
  Choice,
  Dialog,
  FieldError,
  NumberField,
  report,
  showToast,
  Text,
  type ChoiceOption,
  type DialogProps,
} from '../../ui';
import { useApi, useConnected } from '../useApi';
import { countOf, formatTime } from '../wording';

const POWER_UP_OPTIONS: ChoiceOption<PowerUp>[] = [
  { value: 'keep', label: 'Change nothing' },
  { value: 'once', label: 'Play it once' },
  { value: 'loop', label: 'Play it over and over' },
];
const POWER_UP_WARNING =
  'The robot will move as soon as it has power, with no Stop. This replaces what it plays then.';

export interface Preview {
  stepCount: number;
  durationMs: number;
}

type Props = Pick<DialogProps, 'title' | 'onClose'> &
  Preview & { sequenceId: string; memory: MemoryTraits };

export function StoreChoices({
  sequenceId,
  memory,
  stepCount,
  durationMs,
  ...dialog
}: Props): ReactElement {
  const { boardMemory } = useApi();
  const connected = useConnected();
  const [firstPose, setFirstPose] = useState(0);
  const [powerUp, setPowerUp] = useState<PowerUp>('keep');
  const { posesPerBlock } = memory;
  const lastErased =
    posesPerBlock && firstPose + Math.ceil(stepCount / posesPerBlock) * posesPerBlock - 1;
  const warnings = [
    ...(lastErased
      ? [`Poses ${firstPose} to ${lastErased} in the board will be erased. That cannot be undone.`]
      : []),
    ...(powerUp === 'keep' ? [] : [POWER_UP_WARNING]),
  ];

  async function clearPowerUp(): Promise<void> {
    if (report(await boardMemory.clearPowerUp()))
      showToast('The board now plays nothing at power-up');
  }

  return (
    <Dialog
      {...dialog}
      actions={
        <Button
          variant="primary"
          label={warnings.length > 0 ? 'Overwrite and store' : 'Store'}
          disabled={!connected}
          onPress={() =>
            boardMemory.store(sequenceId, { stepCount, firstPose, powerUp }).then(report)
          }
        />
      }
    >
      <Text>
        {countOf(stepCount, 'step')} in the board, lasting {formatTime(durationMs)}, within the
        limits and speed caps as they are now.
        {!posesPerBlock && ' They become a new group.'}
      </Text>
      {warnings.length > 0 && <Banner tone="warning" message={warnings.join(' ')} />}
      {posesPerBlock && (
        <NumberField
          label="First pose"
          note="Each step takes one of the board's numbered poses."
          value={firstPose}
          onCommit={(typed) => findPlaceFault(typed, stepCount, memory) ?? setFirstPose(typed)}
        />
      )}
      <Choice
        label="When the board is switched on"
        layout="list"
        options={POWER_UP_OPTIONS}
        value={powerUp}
        onChange={setPowerUp}
      />
      <Button
        label="Clear what it plays at power-up"
        disabled={!connected}
        onPress={clearPowerUp}
      />
      {!connected && <FieldError message="Connect the board first." />}
    </Dialog>
  );
}
