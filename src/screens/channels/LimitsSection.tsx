import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';
import type { WiredJoint } from '../../model/joints/wiring';
import { Button, Row, Section, Text } from '../../ui';
import { useConnected } from '../useApi';
import { DraftNumber } from '../forms/DraftNumber';
import { listChannels } from '../wording';
import type { SetupForm } from './useSetupForm';

interface LimitsSectionProps {
  form: SetupForm;
  /** Undefined on a channel that the board lacks. */
  wired?: WiredJoint;
  onCalibrate(): void;
}

export function LimitsSection({ form, wired, onCalibrate }: LimitsSectionProps): ReactElement {
  const { joint, scale } = form;
  const connected = useConnected();

  let note = 'Creep the servo outward in small steps to find how far it can safely go.';
  if (joint.continuous) note = 'Creep in small steps to find the pulse at which it stands still.';
  if (!connected) note = 'Connect a device to calibrate.';
  if (joint.mirrors !== null) note = 'A mirror moves when the joint that it mirrors is calibrated.';

  return (
    <Section title={`Limits, in ${scale.name}`}>
      <Row wrap align="flex-start">
        <DraftNumber label="Minimum" {...form.field('minUs')} />
        <DraftNumber label={joint.continuous ? 'Neutral' : 'Home'} {...form.field('homeUs')} />
        <DraftNumber label="Maximum" {...form.field('maxUs')} />
      </Row>
      {wired && wired.followers.length > 0 && (
        <Text variant="note">
          Mirrored by {listChannels(wired.followers.map(({ channel }) => channel))}, so the joint
          goes from {scale.show(wired.own.rangeUs.min)} to {scale.show(wired.own.rangeUs.max)}.
        </Text>
      )}
      <Button
        icon={Ruler}
        label={form.edited ? 'Save and calibrate' : 'Calibrate'}
        disabled={!connected || !wired || joint.mirrors !== null}
        onPress={onCalibrate}
      />
      <Text variant="note">{note}</Text>
    </Section>
  );
}
