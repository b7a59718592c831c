import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { SLIDER_TIME_RANGE_MS } from '../../core/model/pose';
import { Column, Row, Slider, Text } from '../../ui';

const TIME_STEP_MS = 10;

interface TimeSliderProps {
  timeMs: number;
  onChange(timeMs: number): void;
  /** Shown under the time. */
  children?: ReactNode;
}

export function TimeSlider({ timeMs, onChange, children }: TimeSliderProps): ReactElement {
  return (
    <Row>
      <Text variant="note" color="ink">
        Move time
      </Text>
      <Slider
        label="Move time"
        value={timeMs}
        valueText={`${timeMs} milliseconds`}
        {...SLIDER_TIME_RANGE_MS}
        step={TIME_STEP_MS}
        onChange={onChange}
        style={styles.slider}
      />
      <Column gap="none" style={styles.readout}>
        <Text mono>{timeMs} ms</Text>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create((_, runtime) => ({
  slider: { flex: 1 },
  readout: { minWidth: 64 * runtime.fontScale, alignItems: 'flex-end' },
}));
