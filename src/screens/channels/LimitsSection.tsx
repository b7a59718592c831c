import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';
import type { WiredJoint } from '../../model/wiring';
import { Button, Row, Section, Text } from '../../ui';
import { useConnected } from '../useApi';
import { DraftNumber } from '../forms/DraftNumber';
import type { Form } from '../forms/useForm';
import { listChannels } from '../wording';
import type { SetupDraft } from './setupDraft';

interface LimitsSectionProps {
  form: Form<SetupDraft>;
  wired: WiredJoint;
  onCalibrate(): void;
}

export function LimitsSection({ form, wired, onCalibrate }: LimitsSectionProps): ReactElement {
  const { draft } = form;
  const { followers, rangeUs, scale } = wired;
  const connected = useConnected();

  let note = 'Creep the servo outward in small steps to find how far it can safely go.';
  if (draft.continuous) note = 'Creep in small steps to find the pulse at which it stands still.';
  if (!connected) note = 'Connect a device to calibrate.';
  if (draft.mirrors !== null) note = `A mirror moves when channel ${draft.mirrors} is calibrated.`;

  return (
    <Section title={`Limits, in ${scale.name}`}>
      <Row wrap align="flex-start">
        <DraftNumber label="Minimum" {...form.field('minUs')} />
        <DraftNumber label={draft.continuous ? 'Neutral' : 'Home'} {...form.field('homeUs')} />
        <DraftNumber label="Maximum" {...form.field('maxUs')} />
      </Row>
      {followers.length > 0 && (
        <Text variant="note">
          Mirrored by {listChannels(followers.map(({ channel }) => channel))}, so the joint goes
          from {scale.show(rangeUs.min)} to {scale.show(rangeUs.max)}.
        </Text>
      )}
      <Button
        icon={Ruler}
        label={form.edited ? 'Save and calibrate' : 'Calibrate'}
        disabled={!connected || draft.mirrors !== null}
        onPress={onCalibrate}
      />
      <Text variant="note">{note}</Text>
    </Section>
  );
}
