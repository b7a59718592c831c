import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { MAX_CREEP_US } from '../../../model/joint';
import type { Scale } from '../../../model/scale';
import { Column, FieldError, Row, Text, Touchable } from '../../../ui';

const REPEAT_MS = 150;

interface CreepKeysProps {
  scale: Scale;
  fault: string | null;
  /** False when the step was refused. */
  creep(deltaUs: number, isRepeat: boolean): Promise<boolean>;
}

/** A key that is held repeats, until it is let go, a step is refused or Stop is pressed. */
export function CreepKeys({ scale, fault, creep }: CreepKeysProps): ReactElement {
  const largest = Math.floor(MAX_CREEP_US / Math.max(1, scale.usPerUnit));
  const [heldUs, setHeldUs] = useState<number | null>(null);
  const step = useEffectEvent(async (deltaUs: number, isRepeat: boolean) => {
    if (!(await creep(deltaUs, isRepeat))) setHeldUs(null);
  });

  useEffect(() => {
    if (heldUs === null) return;
    void step(heldUs, false);
    // The screen's own timer, so that a screen that hangs or goes creeps no further.
    const timer = setInterval(() => void step(heldUs, true), REPEAT_MS);
    return () => clearInterval(timer);
  }, [heldUs]);

  return (
    <Column gap="xs">
      <Row gap="xs">
        {[-largest, -5, -1, 1, 5, largest].map((delta) => (
          <Touchable
            key={delta}
            aria-label={`Creep ${delta < 0 ? 'down' : 'up'} ${Math.abs(delta)} ${scale.symbol}`}
            onPress={() => creep(delta * scale.usPerUnit, false)}
            onLongPress={() => setHeldUs(delta * scale.usPerUnit)}
            onPressOut={() => setHeldUs(null)}
            style={styles.key}
          >
            <Text mono variant="strong" maxFontSizeMultiplier={1.5}>
              {delta < 0 ? `−${-delta}` : `+${delta}`}
            </Text>
          </Touchable>
        ))}
      </Row>
      <Row style={styles.note}>
        {fault ? (
          <FieldError message={fault} />
        ) : (
          <Text variant="note">Hold a key to keep creeping.</Text>
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  // Room for two lines, so that a fault shifts no key.
  note: { minHeight: 32 },
  key: {
    flex: 1,
    minWidth: 44,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: theme.radius,
    borderColor: theme.colors.outline,
    backgroundColor: theme.colors.ground,
  },
}));
