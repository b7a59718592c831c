import { useState, type ReactElement } from 'react';
import type { Wiring } from '../../model/joints/wiring';
import { check, wholeNumber } from '../../support/check';
import { Button, Fold, report, Row, Section } from '../../ui';
import { DraftNumber } from '../forms/DraftNumber';
import { numberIn } from '../forms/useForm';
import { useApi } from '../useApi';

/** For boards with far more pins or IDs than any one robot uses. */
export function AddChannel({
  wiring: { jointAt, shown, profile },
}: {
  wiring: Wiring;
}): ReactElement | null {
  const { joints } = useApi();
  const [typed, setTyped] = useState<string | null>(null);
  const [fault, setFault] = useState<string>();
  if (!profile.usualChannels) return null;
  const text = typed ?? String(Math.min(profile.channels.max, (shown.at(-1) ?? 0) + 1));

  async function add(): Promise<void> {
    const channel = check(wholeNumber('channel', profile.channels), numberIn(text));
    setFault(channel.ok ? undefined : channel.reason);
    if (!channel.ok) return;
    const joint = jointAt(channel.value);
    if (report(await joints.save([{ ...joint, hidden: false }]))) setTyped(null);
  }

  return (
    <Section flush>
      <Fold title="Another channel">
        <Row align="flex-end">
          <DraftNumber label="Channel to add" value={text} error={fault} onChangeText={setTyped} />
          <Button label="Add" aria-label="Add channel" onPress={add} />
        </Row>
      </Fold>
    </Section>
  );
}
