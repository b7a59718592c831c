import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import type { Scale } from '../../model/joints/scale';
import { Text, Touchable, useLatest } from '../../ui';

const REPEAT_MS = 150;

interface StepKeyProps {
  /** The start of its accessible name. */
  subject: string;
  by: number;
  scale: Scale;
  /** False when the step was refused. */
  onStep(by: number, isRepeat: boolean): Promise<boolean>;
}

/** A key that is held repeats, until it is let go, a step is refused or Stop is pressed. */
export function StepKey({ subject, by, scale, onStep }: StepKeyProps): ReactElement {
  const [isHeld, setHeld] = useState(false);
  const step = useLatest(async (isRepeat: boolean) => {
    if (!(await onStep(by, isRepeat))) setHeld(false);
  });

  useEffect(() => {
    if (!isHeld) return;
    void step.current(false);
    // The screen's own timer, so that a screen that hangs or goes steps no further.
    const timer = setInterval(() => void step.current(true), REPEAT_MS);
    return () => clearInterval(timer);
  }, [isHeld, step]);

  return (
    <Touchable
      aria-label={`${subject} ${by < 0 ? 'down' : 'up'} ${scale.withSymbol(Math.abs(by))}`}
      onPress={() => onStep(by, false)}
      onLongPress={() => setHeld(true)}
      onPressOut={() => setHeld(false)}
      style={styles.key}
    >
      <Text mono variant="strong" maxFontSizeMultiplier={1.2}>
        {by < 0 ? `−${-by}` : `+${by}`}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  key: {
    flex: 1,
    minWidth: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: theme.radius,
    borderColor: theme.colors.outline,
    backgroundColor: theme.colors.ground,
  },
}));
