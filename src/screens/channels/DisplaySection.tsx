import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { Button, Section, Switch } from '../../ui';
import { useApi, useUndoable, useWiring } from '../useApi';
import { listChannels } from '../wording';
import type { SetupForm } from './useSetupForm';

export function DisplaySection({
  form,
  channel,
}: {
  form: SetupForm;
  channel: number;
}): ReactElement {
  return (
    <Section>
      <Switch
        label="Hidden"
        note="Left out of the sliders and Home all, and listed at the foot of Control."
        value={form.joint.hidden}
        onChange={(hidden) => form.set({ hidden })}
      />
      <HideTheRest channel={channel} />
    </Section>
  );
}

/** An arm has six servos and a board sixteen: hiding ten one at a time would be a chore. */
function HideTheRest({ channel }: { channel: number }): ReactElement | null {
  const { joints } = useApi();
  const offerUndo = useUndoable();
  const { shown, jointAt } = useWiring();
  const rest = shown.filter((other) => other > channel).map(jointAt);
  if (rest.length === 0) return null;
  const named = listChannels(rest.map((joint) => joint.channel));

  async function hide(): Promise<void> {
    offerUndo(
      await joints.change(rest.map((joint) => ({ ...joint, hidden: true }))),
      `Hid ${named}`,
    );
  }
  return <Button icon={EyeOff} label={`Hide ${named}`} onPress={hide} />;
}
