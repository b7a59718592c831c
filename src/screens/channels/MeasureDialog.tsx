import type { ReactElement } from 'react';
import { anglesThrough, type AngleScale, type MeasuredAngle } from '../../model/joints/angle';
import { toWireUs, type Joint } from '../../model/joints/joint';
import { check, numberWithin, wholeNumber } from '../../support/check';
import type { Result } from '../../support/result';
import { Button, Column, report, Row, Text } from '../../ui';
import { DraftNumber } from '../forms/DraftNumber';
import { FormDialog } from '../forms/FormDialog';
import { numberIn, useForm, type Faults } from '../forms/useForm';
import { useApi, useConnected, useWiring } from '../useApi';

const POINTS = ['First', 'Second'] as const;
const DEGREES = numberWithin('angle', { min: -3600, max: 3600 });

type Point = (typeof POINTS)[number];
type Draft = Record<`${Point}${'Position' | 'Angle'}`, string>;

const faultOf = (result: Result<unknown>): string | undefined =>
  result.ok ? undefined : result.reason;

interface MeasureDialogProps {
  joint: Joint;
  /** Says whether it was stored. */
  onFound(angles: AngleScale): Promise<boolean>;
  onClose(): void;
}

/** Finds a joint's angle scale from a protractor's readings at two positions. */
export function MeasureDialog({ joint, onFound, onClose }: MeasureDialogProps): ReactElement {
  const api = useApi();
  const connected = useConnected();
  const { scale, joints } = useWiring();
  const rangeUs = joints.get(joint.id)?.own.rangeUs ?? { min: joint.minUs, max: joint.maxUs };
  const shownAt = (share: number): string =>
    String(scale.show(rangeUs.min + share * (rangeUs.max - rangeUs.min)));
  const positionOf = (draft: Draft, point: Point): Result<number> =>
    check(wholeNumber(scale.noun, scale.range(rangeUs)), numberIn(draft[`${point}Position`]));
  const measuredAt = (draft: Draft, point: Point): MeasuredAngle => ({
    pulseUs: scale.read(numberIn(draft[`${point}Position`])),
    degrees: numberIn(draft[`${point}Angle`]),
  });

  function findDraftFaults(draft: Draft): Faults {
    const [first, second] = [measuredAt(draft, 'First'), measuredAt(draft, 'Second')];
    const rises = (second.degrees - first.degrees) * (second.pulseUs - first.pulseUs) > 0;
    return {
      FirstPosition: faultOf(positionOf(draft, 'First')),
      FirstAngle: faultOf(check(DEGREES, first.degrees)),
      SecondPosition:
        first.pulseUs === second.pulseUs
          ? 'the two must differ'
          : faultOf(positionOf(draft, 'Second')),
      SecondAngle:
        faultOf(check(DEGREES, second.degrees)) ??
        (rises
          ? undefined
          : `the angle must rise with the ${scale.noun}. Measure from the other side, or reverse the joint`),
    };
  }

  const form = useForm<Draft>(
    {
      FirstPosition: shownAt(0.25),
      FirstAngle: '',
      SecondPosition: shownAt(0.75),
      SecondAngle: '',
    },
    findDraftFaults,
  );

  function goTo(point: Point): void {
    const wireUs = toWireUs(joint, measuredAt(form.draft, point).pulseUs);
    if (report(positionOf(form.draft, point)))
      void api.joints.wake(joint.channel, { min: wireUs, max: wireUs }).then(report);
  }

  const finish = (): Promise<boolean> =>
    onFound(anglesThrough(measuredAt(form.draft, 'First'), measuredAt(form.draft, 'Second')));

  return (
    <FormDialog
      title="Measure two angles"
      confirmLabel="Set scale"
      {...{ form, onClose }}
      onConfirm={finish}
    >
      <Text>
        Send the joint to two positions far apart, and type the angle that you measure at each.
      </Text>
      {POINTS.map((point) => (
        <Column key={point} gap="sm">
          <Row align="flex-start">
            <DraftNumber label={`${point} ${scale.noun}`} {...form.field(`${point}Position`)} />
            <DraftNumber
              label={`${point} angle`}
              keyboardType="numeric"
              {...form.field(`${point}Angle`)}
            />
          </Row>
          <Button
            label={`Go to the ${point.toLowerCase()}`}
            disabled={!connected}
            onPress={() => goTo(point)}
          />
        </Column>
      ))}
    </FormDialog>
  );
}
