import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactElement } from 'react';
import type { Joint } from '../../model/joints/joint';
import { listedChannels } from '../../model/joints/wiring';
import { Button, FieldError, report, Row, Section, TextField } from '../../ui';
import { useAppNavigation, type RouteProps } from '../navigation/routes';
import { StackScreen } from '../navigation/StackScreen';
import { useLeaveGuard } from '../navigation/useLeaveGuard';
import { useApi, useWiring } from '../useApi';
import { AnglesSection } from './AnglesSection';
import { calibratedMirrors } from './calibration/calibratedMirrors';
import { CalibrationDialog } from './calibration/CalibrationDialog';
import { CopySetupDialog } from './CopySetupDialog';
import { DisplaySection } from './DisplaySection';
import { LimitsSection } from './LimitsSection';
import { MeasureDialog } from './MeasureDialog';
import { MotionSection } from './MotionSection';
import { SeatingSection } from './SeatingSection';
import { useSetupForm } from './useSetupForm';

type Tool = 'calibrate' | 'measure' | 'copy';

export function ChannelSetupScreen({ route }: RouteProps<'ChannelSetup'>): ReactElement {
  return <SetupForm key={route.params.channel} firstChannel={route.params.channel} />;
}

function SetupForm({ firstChannel }: { firstChannel: number }): ReactElement {
  const api = useApi();
  const navigation = useAppNavigation();
  const wiring = useWiring();
  // The form stays with its joint when that goes to another channel.
  const [id] = useState(wiring.jointAt(firstChannel).id);
  const stored = wiring.jointOf(id);
  const wired = wiring.joints.get(id);
  const form = useSetupForm(stored);
  const guard = useLeaveGuard(form.edited);
  const [tool, setTool] = useState<Tool | null>(null);
  const closeTool = (): void => setTool(null);
  const next = listedChannels(wiring).find(({ joint }) => joint.channel > firstChannel)?.joint;

  async function store(joint: Joint, mirrors: Joint[] = []): Promise<boolean> {
    const saved = report(
      await api.joints.change([{ ...joint, name: joint.name.trim() }, ...mirrors]),
    );
    if (saved) form.reset();
    return saved;
  }
  const isStored = !form.edited && !wiring.locked.includes(stored.channel);
  const save = async (): Promise<boolean> => isStored || (form.validate() && store(form.joint));
  // A tool goes by what is stored, so what was typed is stored first.
  const saveAndOpen = (wanted: Tool) => async (): Promise<void> =>
    setTool((await save()) ? wanted : null);

  async function finishCalibration(homeUs: number): Promise<void> {
    const found = { ...form.joint, homeUs };
    if (await store(found, wired && calibratedMirrors(wiring, wired, found))) closeTool();
  }

  const footer = (
    <>
      {Object.values(form.faults).some(Boolean) && (
        <FieldError message="Not saved. Correct the fields that are marked." />
      )}
      <Row wrap>
        {next && (
          <Button
            grow
            label="Save and next"
            onPress={async () => (await save()) && navigation.setParams({ channel: next.channel })}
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
    <StackScreen
      title={`Channel ${stored.channel}`}
      actions={
        <Button variant="quiet" icon={Copy} label="Copy to…" onPress={saveAndOpen('copy')} />
      }
      footer={footer}
    >
      <Section>
        <TextField
          label="Name"
          placeholder="Elbow, Left front hip…"
          value={form.joint.name}
          error={form.faults.name}
          onChangeText={(name) => form.set({ name })}
        />
      </Section>
      <SeatingSection {...{ form, stored }} />
      <LimitsSection {...{ form, wired }} onCalibrate={saveAndOpen('calibrate')} />
      <MotionSection form={form} />
      {!form.joint.continuous && <AnglesSection form={form} onMeasure={saveAndOpen('measure')} />}
      <DisplaySection form={form} channel={stored.channel} />
      {tool === 'calibrate' && wired && (
        <CalibrationDialog {...{ wired, form }} onFinish={finishCalibration} onClose={closeTool} />
      )}
      {tool === 'measure' && (
        <MeasureDialog
          joint={stored}
          onFound={(angleScale) => store({ ...stored, angleScale })}
          onClose={closeTool}
        />
      )}
      {tool === 'copy' && <CopySetupDialog from={stored} onClose={closeTool} />}
      {guard.question}
    </StackScreen>
  );
}
