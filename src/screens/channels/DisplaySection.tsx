import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { Button, report, Row, Section, showToast, Switch } from '../../ui';
import { DraftNumber } from '../forms/DraftNumber';
import type { Form } from '../forms/useForm';
import { useApi, useWiring } from '../useApi';
import { listChannels } from '../wording';
import type { SetupDraft } from './setupDraft';

export function DisplaySection({ form }: { form: Form<SetupDraft> }): ReactElement {
  const { draft } = form;
  const angle = (key: 'degreesAt500Us' | 'degreesAt2500Us', label: string): ReactElement => (
    <DraftNumber label={label} keyboardType="numeric" {...form.field(key, `angleScale.${key}`)} />
  );
  return (
    <Section title="Display">
      <Switch
        label="Show an angle"
        note={`Beside the ${draft.scale.noun}. Everything is still set in ${draft.scale.name}.`}
        value={draft.showsAngle}
        onChange={(showsAngle) => form.update({ showsAngle })}
      />
      {draft.showsAngle && (
        <Row wrap align="flex-start">
          {angle('degreesAt500Us', `Degrees at ${draft.scale.label(500)}`)}
          {angle('degreesAt2500Us', `Degrees at ${draft.scale.label(2500)}`)}
        </Row>
      )}
      <Switch
        label="Hidden"
        note="Left out of the sliders and Home all, and listed at the foot of Control."
        value={draft.hidden}
        onChange={(hidden) => form.update({ hidden })}
      />
      <HideTheRest channel={draft.channel} />
    </Section>
  );
}

/** An arm has six servos and a board sixteen: hiding ten one at a time would be a chore. */
function HideTheRest({ channel }: { channel: number }): ReactElement | null {
  const { joints } = useApi();
  const rest = [...useWiring().channels.values()]
    .map(({ own }) => own.joint)
    .filter((joint) => joint.channel > channel && !joint.hidden);
  if (rest.length === 0) return null;
  const named = listChannels(rest.map((joint) => joint.channel));

  async function hide(): Promise<void> {
    if (!report(await joints.save(rest.map((joint) => ({ ...joint, hidden: true }))))) return;
    showToast(`Hid ${named}`, { label: 'Undo', onPress: () => joints.save(rest).then(report) });
  }
  return <Button icon={EyeOff} label={`Hide ${named}`} onPress={hide} />;
}
