import { useEffect, useState, type ReactElement } from 'react';
import type { Commands } from '../../client/types';
import type { Result } from '../../support/result';
import {
  Button,
  Column,
  Dialog,
  Divider,
  FieldError,
  Fold,
  Meter,
  Row,
  Text,
  useLatest,
} from '../../ui';
import { DraftNumber } from '../forms/DraftNumber';
import { numberIn } from '../forms/useForm';
import { useApi, useTopic } from '../useApi';
import { countOf } from '../wording';

const STEPS = [
  'Switch the power off, and connect only the servo whose ID is to change.',
  'Switch the power on, type the new ID and tap Set ID.',
  'Mark the servo with its ID, and go on to the next.',
];

const describeFound = (ids: number[]): string =>
  ids.length > 0 ? `Found ${countOf(ids.length, 'servo')}: ${ids.join(', ')}` : 'Found no servo';

let underWay: ReturnType<Commands['servos']['scan']> | null = null;

/** A scan outlasts its dialog, which may be opened again meanwhile. */
const joinScan = ({ scan }: Commands['servos']) =>
  (underWay ??= scan().finally(() => (underWay = null)));

/** Scans as it opens, and guides through Set ID. */
export function ScanDialog({ onClose }: { onClose(): void }): ReactElement {
  const { servos } = useApi();
  const scanning = useTopic('servos.scanning');
  const [outcome, setOutcome] = useState<Result<string> | null>(null);
  const [typedId, setTypedId] = useState('');
  const [idFault, setIdFault] = useState<string>();

  async function run<Value>(
    work: Promise<Result<Value>>,
    describe: (value: Value) => string,
  ): Promise<void> {
    const done = await work;
    setOutcome(done.ok ? { ok: true, value: describe(done.value) } : done);
    // Whatever was unplugged for this is no alarm.
    void servos.forgetLost();
  }
  const scan = (): void => void run(joinScan(servos), describeFound);

  function setId(): void {
    const id = numberIn(typedId);
    setIdFault(Number.isInteger(id) ? undefined : 'Enter a whole number');
    if (!Number.isInteger(id)) return;
    setOutcome(null);
    void run(servos.setId(id), () => `The servo now has ID ${id}`);
  }

  const scanAtFirst = useLatest(scan);
  useEffect(() => scanAtFirst.current(), [scanAtFirst]);

  const actions = (
    <Button label="Scan again" disabled={!outcome} onPress={() => (setOutcome(null), scan())} />
  );
  return (
    <Dialog title="Servos on the bus" flush {...{ actions, onClose }}>
      <Column padded>
        {outcome?.ok === false ? (
          <FieldError message={outcome.reason} />
        ) : (
          <Text variant="strong" role="status">
            {outcome?.value ?? `Scanning… ${scanning?.found.join(', ') ?? ''}`}
          </Text>
        )}
        <Meter fraction={outcome ? 1 : (scanning?.doneShare ?? 0)} />
      </Column>
      <Divider />
      <Fold title="Set a servo's ID" note="Each needs its own, and new servos all have ID 1.">
        {STEPS.map((step, index) => (
          <Text key={step}>
            {index + 1}. {step}
          </Text>
        ))}
        <Row align="flex-end">
          <DraftNumber label="New ID" value={typedId} error={idFault} onChangeText={setTypedId} />
          <Button variant="primary" label="Set ID" disabled={!outcome} onPress={setId} />
        </Row>
      </Fold>
    </Dialog>
  );
}
