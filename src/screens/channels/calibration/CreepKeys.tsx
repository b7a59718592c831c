import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { MAX_CREEP_US } from '../../../engine/inputs/control/calibration';
import { Column, Row, Text, Touchable } from '../../../ui';
import { useEngine } from '../../useEngine';

const STEPS_US = [-MAX_CREEP_US, -5, -1, 1, 5, MAX_CREEP_US];
const REPEAT_MS = 150;

interface CreepKeysProps {
  channel: number;
  /** False when the step was refused. */
  creep(deltaUs: number): boolean;
}

/** A key that is held repeats, until it is let go, a step is refused or Stop is pressed. */
export function CreepKeys({ channel, creep }: CreepKeysProps): ReactElement {
  const { calibration, motion } = useEngine();
  const [heldStep, setHeldStep] = useState<(() => boolean) | null>(null);

  useEffect(() => {
    if (!heldStep) return;
    // Not the engine's clock: this timer must not outlive the screen being in view.
    const timer = setInterval(() => {
      if (calibration.isSettled(channel) && !heldStep()) end();
    }, REPEAT_MS);
    function end(): void {
      clearInterval(timer);
      motion.events.off('halted', end);
    }
    motion.events.on('halted', end);
    return end;
  }, [calibration, motion, channel, heldStep]);

  return (
    <Column gap="xs">
      <Row gap="xs">
        {STEPS_US.map((deltaUs) => (
          <Touchable
            key={deltaUs}
            aria-label={`Creep ${deltaUs < 0 ? 'down' : 'up'} ${Math.abs(deltaUs)} µs`}
            onPress={() => creep(deltaUs)}
            onLongPress={() => setHeldStep(() => () => creep(deltaUs))}
            onPressOut={() => setHeldStep(null)}
            style={styles.key}
          >
            <Text mono variant="strong" maxFontSizeMultiplier={1.5}>
              {deltaUs < 0 ? `−${-deltaUs}` : `+${deltaUs}`}
            </Text>
          </Touchable>
        ))}
      </Row>
      <Text variant="note">Hold a key to keep creeping.</Text>
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  key: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: theme.radius,
    borderColor: theme.colors.outline,
    backgroundColor: theme.colors.ground,
  },
}));
