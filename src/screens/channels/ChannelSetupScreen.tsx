import Unplug from 'lucide-react-native/icons/unplug';
import { useState, type ReactElement } from 'react';
import type { WiredJoint } from '../../model/wiring';
import { Button, EmptyState, FieldError, report, Row, Section, TextField } from '../../ui';
import { useForm } from '../forms/useForm';
import { useAppNavigation, type RouteProps } from '../navigation/routes';
import { StackScreen } from '../navigation/StackScreen';
import { useLeaveGuard } from '../navigation/useLeaveGuard';
import { useApi, useTopic, useWiring } from '../useApi';
import { calibratedMirrors } from './calibration/calibratedMirrors';
import { CalibrationDialog } from './calibration/CalibrationDialog';
import { DisplaySection } from './DisplaySection';
import { LimitsSection } from './LimitsSection';
import { MotionSection } from './MotionSection';
import { draftOf, findSetupFaults, setupOf, type SetupDraft } from './setupDraft';

export function ChannelSetupScreen({ route }: RouteProps<'ChannelSetup'>): ReactElement {
  const { channel } = route.params;
  const { channels } = useWiring();
  const wired = channels.get(channel);
  if (wired) {
    return (
      <SetupForm
        key={channel}
        wired={wired}
        hasNext={channels.get(channel + 1)?.isSpare === false}
      />
    );
  }
  return (
    <StackScreen title={`Channel ${channel}`}>
      <EmptyState
        icon={Unplug}
        title={`This board has no channel ${channel}`}
        message="Its set-up is kept for a board profile that has one."
      />
    </StackScreen>
  );
}

function SetupForm(props: { wired: WiredJoint; hasNext: boolean }): ReactElement {
  const { wired, hasNext } = props;
  const { channel } = wired.joint;
  const api = useApi();
  const { joints } = useTopic('joints.wiring');
  const { locked } = useWiring();
  const navigation = useAppNavigation();
  const form = useForm(draftOf(wired.own.joint, wired.own.scale), (draft) =>
    findSetupFaults(draft, joints),
  );
  const guard = useLeaveGuard(form.edited);
  const [calibrating, setCalibrating] = useState(false);

  async function store(draft: SetupDraft, { wasCalibrated = false } = {}): Promise<boolean> {
    const joint = setupOf(draft);
    const mirrors = wasCalibrated ? calibratedMirrors(wired, joint) : [];
    const saved = report(await api.joints.save([joint, ...mirrors]));
    if (saved) form.update(draftOf(joint, wired.own.scale));
    return saved;
  }
  const isStored = !form.edited && !locked.includes(channel);
  const save = async (): Promise<boolean> => isStored || (form.validate() && store(form.draft));

  async function finishCalibration(homeUs: string): Promise<void> {
    if (await store({ ...form.draft, homeUs }, { wasCalibrated: true })) setCalibrating(false);
  }

  const footer = (
    <>
      {Object.values(form.faults).some(Boolean) && (
        <FieldError message="Not saved. Correct the fields that are marked." />
      )}
      <Row wrap>
        {hasNext && (
          <Button
            grow
            label="Save and next"
            onPress={async () => (await save()) && navigation.setParams({ channel: channel + 1 })}
          />
        )}
        <Button
          grow
          variant="primary"
          label="Save"
          onPress={async () => (await save()) && guard.leave()}
        />
      </Row>
    </>
  );

  return (
    <StackScreen title={`Channel ${channel}`} footer={footer}>
      <Section>
        <TextField label="Name" placeholder="Elbow, Left front hip…" {...form.field('name')} />
      </Section>
      {/* Calibration obeys what is stored, so what was typed is stored first. */}
      <LimitsSection {...{ form, wired }} onCalibrate={() => save().then(setCalibrating)} />
      <MotionSection form={form} />
      <DisplaySection form={form} />
      {calibrating && (
        <CalibrationDialog
          wired={wired}
          draft={form.draft}
          onMark={form.update}
          onFinish={finishCalibration}
          onClose={() => setCalibrating(false)}
        />
      )}
      {guard.question}
    </StackScreen>
  );
}
