import type { ReactElement } from 'react';
import { MAX_CREEP_US } from '../../../model/joints/joint';
import type { Scale } from '../../../model/joints/scale';
import { Column, FieldError, Row, Text } from '../../../ui';
import { StepKey } from '../StepKey';

const KEYS = { minHeight: 56 };
/** Room for two lines, so that a fault shifts no key. */
const NOTE = { minHeight: 32 };

interface CreepKeysProps {
  scale: Scale;
  fault: string | null;
  /** In the scale's unit. False when the step was refused. */
  creep(by: number, isRepeat: boolean): Promise<boolean>;
}

export function CreepKeys({ scale, fault, creep }: CreepKeysProps): ReactElement {
  const largest = Math.floor(MAX_CREEP_US / Math.max(1, scale.usPerUnit));
  const sizes = [scale.fineStep, scale.step / 2, Math.max(scale.step, largest)];
  return (
    <Column gap="xs">
      <Row gap="xs" align="stretch" style={KEYS}>
        {[...sizes.map((size) => -size).reverse(), ...sizes].map((by) => (
          <StepKey key={by} subject="Creep" {...{ by, scale }} onStep={creep} />
        ))}
      </Row>
      <Row style={NOTE}>
        {fault ? (
          <FieldError message={fault} />
        ) : (
          <Text variant="note">Hold a key to keep creeping.</Text>
        )}
      </Row>
    </Column>
  );
}
