import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { SLIDER_TIME_RANGE_MS } from '../../model/poses/pose';
import type { Range } from '../../support/range';
import { Column, Row, Slider, Text } from '../../ui';

const TIME_STEP_MS = 10;
/** Larger text would squeeze the slider out of its row. */
export const MAX_FONT_SCALE = 1.3;

interface TimeSliderProps {
  label?: string;
  rangeMs?: Range;
  timeMs: number;
  onChange(timeMs: number): void | Promise<unknown>;
  /** Shown under the time. */
  children?: ReactNode;
}

export function TimeSlider(props: TimeSliderProps): ReactElement {
  const { label = 'Move time', rangeMs = SLIDER_TIME_RANGE_MS, timeMs, onChange, children } = props;
  return (
    <Row gap="xs">
      <Text variant="note" color="ink" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </Text>
      <Slider
        label={label}
        value={timeMs}
        spokenUnit="milliseconds"
        {...rangeMs}
        step={TIME_STEP_MS}
        onChange={onChange}
      />
      <Column gap="none" style={styles.readout}>
        <Text mono maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {timeMs} ms
        </Text>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create((_, runtime) => ({
  readout: { minWidth: 64 * Math.min(runtime.fontScale, MAX_FONT_SCALE), alignItems: 'flex-end' },
}));
