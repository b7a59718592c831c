import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactElement } from 'react';
import type { GroupSlot } from '../../model/poses/group';
import { Button, Column, FieldError } from '../../ui';
import { useConnected, useTopic } from '../useApi';
import type { RunGroups } from './useGroupRun';

interface RunTogetherProps {
  slots: GroupSlot[];
  onRun: RunGroups;
}

export function RunTogether({ slots, onRun }: RunTogetherProps): ReactElement {
  const cards = useTopic('groups.cards');
  const connected = useConnected();
  const [refusal, setRefusal] = useState<{ reason: string; about: string } | null>(null);
  // A refusal holds only until the selection, or a group in it, changes.
  const about = JSON.stringify(cards.filter(({ slot }) => slots.includes(slot)));

  async function run(): Promise<void> {
    const started = await onRun(slots);
    setRefusal(started.ok ? null : { reason: started.reason, about });
  }

  return (
    <Column padded gap="sm">
      {refusal?.about === about && <FieldError message={refusal.reason} />}
      <Button
        needsValidFields
        icon={Layers}
        label="Run selected together"
        disabled={!connected}
        onPress={run}
      />
    </Column>
  );
}
