import { useState, type ReactElement } from 'react';
import { fromWireUs, toWireUs } from '../../../model/joints/joint';
import { mapRange, wireScaleOf } from '../../../model/joints/scale';
import { nudgeUs, type WiredJoint } from '../../../model/joints/wiring';
import { clamp, isWithin, type Range } from '../../../support/range';
import type { Result } from '../../../support/result';
import {
  Banner,
  Button,
  Column,
  Dialog,
  FieldError,
  Row,
  Switch,
  Text,
  useIsCramped,
} from '../../../ui';
import { useApi, useTopicFor, useWiring } from '../../useApi';
import { useFault } from '../../useFault';
import type { SetupForm } from '../useSetupForm';
import { CreepKeys } from './CreepKeys';
import { Gauge } from './Gauge';
import { JOINT_STAGES, WHEEL_STAGES, type Stage } from './stages';

/** Side by side where there is room, as on a phone on its side. */
const GUIDANCE = { flexGrow: 1, flexShrink: 1, flexBasis: 224 };
const KEYS = { ...GUIDANCE, flexBasis: 288 };

interface CalibrationDialogProps {
  wired: WiredJoint;
  /** A limit that was found goes into it at once, so closing loses nothing. */
  form: SetupForm;
  onFinish(homeUs: number): void;
  onClose(): void;
}

export function CalibrationDialog(props: CalibrationDialogProps): ReactElement | null {
  const { wired, form, onFinish } = props;
  const { joint, rangeUs } = wired.own;
  const { scale } = form;
  const wiring = useWiring();
  const { channel } = joint;
  const { joints } = useApi();
  // All here is before trim and direction, but the engine creeps on the wire.
  const onWire = (ownUs: Range): Range => mapRange(ownUs, (us) => toWireUs(joint, us));
  const wireUs = useTopicFor('joints.positionUs', channel);
  const positionUs = wireUs && fromWireUs(joint, wireUs);
  const [stageIndex, setStageIndex] = useState(0);
  const [pastLimits, setPastLimits] = useState(false);
  const [fault, setFault] = useFault<string>();
  const isCramped = useIsCramped();

  const { isWheel } = wired;
  const stages = isWheel ? WHEEL_STAGES : JOINT_STAGES;
  const stage = stages[stageIndex] as Stage;
  const { minUs, maxUs } = form.joint;
  const foundUs: Range = { min: minUs, max: maxUs };
  const allowedUs = stage.allowedUs(foundUs);
  const lowestUs = Math.max(rangeUs.min, allowedUs.min);
  const highestUs = Math.min(rangeUs.max, allowedUs.max);
  const title = `Calibrate ${joint.name || `channel ${channel}`}`;

  function show(result: Result<number>): boolean {
    setFault(result.ok ? null : result.reason);
    return result.ok;
  }
  const goHome = (): void => void joints.wake(channel, onWire(foundUs)).then(show);

  function creep(by: number, isRepeat: boolean): Promise<boolean> {
    const deltaUs = nudgeUs(wiring, by * wireScaleOf(scale, joint).slopeUs);
    return joints
      .creep(channel, deltaUs, { pastLimits, withinUs: onWire(allowedUs), isRepeat })
      .then(show);
  }

  function onClose(): void {
    // A wheel would be left turning.
    if (isWheel && wireUs !== null && wireUs !== wired.joint.homeUs) goHome();
    props.onClose();
  }

  function mark(pulseUs: number): void {
    if (!isWithin(pulseUs, allowedUs)) {
      return setFault(
        `The ${stage.word} must lie between ${scale.show(allowedUs.min)} and ${scale.show(allowedUs.max)}`,
      );
    }
    setFault(null);
    if (stage.field === 'homeUs') return onFinish(pulseUs);
    form.set({ [stage.field]: pulseUs });
    setStageIndex(stageIndex + 1);
  }

  if (positionUs === undefined) return null;
  if (positionUs === null) {
    const wakeUs = clamp(joint.homeUs, foundUs);
    const wake = (
      <Button variant="primary" label={`Wake at ${scale.label(wakeUs)}`} onPress={goHome} />
    );
    return (
      <Dialog {...{ title, onClose }} actions={wake}>
        <Banner
          tone="warning"
          message="The first move is at full speed, because the board does not know where the servo is."
        />
        <Text>
          Keep hands clear. If the joint may not be able to reach {scale.label(wakeUs)}, take the
          horn off first, or close this and type another home.
        </Text>
        {fault && <FieldError message={fault} />}
      </Dialog>
    );
  }

  const actions = (
    <>
      {stageIndex > 0 && (
        <Button variant="quiet" label="Previous" onPress={() => setStageIndex(stageIndex - 1)} />
      )}
      <Button grow variant="primary" label={`Set ${stage.word}`} onPress={() => mark(positionUs)} />
    </>
  );
  return (
    <Dialog {...{ title, onClose, actions }}>
      <Row wrap gap="md" align="flex-start">
        <Column style={GUIDANCE}>
          <Text variant="label" aria-live="polite">
            {stages.length > 1 && `${stageIndex + 1} of ${stages.length}: `}
            {stage.word}
          </Text>
          <Text variant={isCramped ? 'note' : 'body'} color="ink">
            {stage.guidance}
          </Text>
          <Gauge {...{ joint, scale, positionUs, foundUs }} />
        </Column>
        <Column gap="sm" style={KEYS}>
          <CreepKeys {...{ scale, fault, creep }} />
          <Button
            label={`Return to ${scale.label(joint.homeUs)}`}
            disabled={!isWithin(joint.homeUs, foundUs)}
            onPress={goHome}
          />
          {!isWheel && (
            <Switch
              label="Go past the stored limits"
              note={`Otherwise it stops at ${scale.show(lowestUs)} and ${scale.show(highestUs)}.`}
              value={pastLimits}
              onChange={setPastLimits}
            />
          )}
        </Column>
      </Row>
    </Dialog>
  );
}
