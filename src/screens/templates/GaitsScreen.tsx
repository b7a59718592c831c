import isEqual from 'fast-deep-equal';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { leastPeriodMsOf, patternsOf } from '../../model/gaits/cycle';
import { PATTERNS, PERIOD_RANGE_MS, WalkerSizeSchema } from '../../model/gaits/gait';
import type { GaitSettings, WalkerSize } from '../../model/gaits/gait';
import type { Leg } from '../../model/gaits/legs';
import { GAIT_STEP_MM, makeGaits } from '../../model/gaits/makeGaits';
import { check } from '../../support/check';
import { Banner, Button, Choice, Column, NumberField, Row, Section, Slider, Text } from '../../ui';
import { MAX_FONT_SCALE } from '../control/TimeSlider';
import { DrawingScreen } from '../drawing/DrawingScreen';
import { Linkage } from '../drawing/Linkage';
import { Rehearsal } from '../drawing/Rehearsal';
import { useFigure, useTemplate } from '../drawing/useFigure';
import { StackScreen } from '../navigation/StackScreen';
import { useLeaveGuard } from '../navigation/useLeaveGuard';
import { useApi, useTopic, useUndoable, useWiring } from '../useApi';

const SIZE_LABELS: Record<keyof WalkerSize, string> = {
  hipMm: 'Hip to lift',
  thighMm: 'Thigh',
  shinMm: 'Shin',
  bodyLengthMm: 'Front to rear hip',
  bodyWidthMm: 'Left to right hip',
};

export function GaitsScreen(): ReactElement {
  const legs = useTemplate()?.walker?.legs;
  const { gait } = useTopic('templates.current');
  return legs && gait ? (
    <Form legs={legs} stored={gait} />
  ) : (
    <StackScreen title="Gaits">{null}</StackScreen>
  );
}

function Form({ legs, stored }: { legs: Leg[]; stored: GaitSettings }): ReactElement {
  const { templates } = useApi();
  const showUndoable = useUndoable();
  const wiring = useWiring();
  const [settings, setSettings] = useState(stored);
  const { leave, question } = useLeaveGuard(!isEqual(settings, stored));
  const { pattern, periodMs, size } = settings;
  const change = (patch: Partial<GaitSettings>): void =>
    setSettings((now) => ({ ...now, ...patch }));

  const shown = useDeferredValue(settings);
  const figure = useFigure(shown.size)!;
  const made = useMemo(() => makeGaits(legs, shown, wiring, ['forward']), [legs, shown, wiring]);
  const forward = made.ok && made.value[0];

  async function save(): Promise<void> {
    if (showUndoable(await templates.makeGaits(settings), 'Saved the gaits')) leave();
  }

  const distance = (label: string, key: 'strideMm' | 'liftMm' | 'heightMm', mostMm: number) => (
    <Setting
      label={label}
      unit="mm"
      value={settings[key]}
      min={GAIT_STEP_MM}
      max={GAIT_STEP_MM * Math.ceil(Math.max(mostMm, settings[key]) / GAIT_STEP_MM)}
      step={GAIT_STEP_MM}
      onChange={(value) => change({ [key]: value })}
    />
  );

  return (
    <DrawingScreen
      title="Gaits"
      drawing={
        forward ? (
          <Rehearsal {...{ figure, wiring }} steps={forward.steps} label="Preview of Forward" />
        ) : (
          <Linkage figure={figure} label="Drawing of the robot" />
        )
      }
      notices={!made.ok && <Banner tone="danger" message={made.reason} />}
      tools={<Button variant="primary" label="Save gaits" disabled={!made.ok} onPress={save} />}
    >
      <Section>
        <Choice
          hideLabel
          label="Pattern"
          note={PATTERNS[pattern].note}
          options={patternsOf(legs).map((value) => ({ value, label: PATTERNS[value].label }))}
          value={pattern}
          onChange={(next) =>
            change({ pattern: next, periodMs: Math.max(periodMs, leastPeriodMsOf(next)) })
          }
        />
        <Column gap="none">
          {distance('Stride', 'strideMm', 1.2 * (size.hipMm + size.thighMm))}
          {distance('Lift', 'liftMm', size.thighMm)}
          {distance('Body height', 'heightMm', 0.6 * size.thighMm + size.shinMm)}
          <Setting
            label="Period"
            unit="ms"
            value={periodMs}
            min={leastPeriodMsOf(pattern)}
            max={PERIOD_RANGE_MS.max}
            step={100}
            onChange={(value) => change({ periodMs: value })}
          />
        </Column>
      </Section>
      <Section
        title="Your robot, in mm"
        note="Measure from one servo's shaft to the next, and the shin to the tip of the foot."
      >
        <Row wrap align="flex-start" gap="md">
          {Object.entries(SIZE_LABELS).map(([key, label]) => (
            <NumberField
              key={key}
              label={label}
              value={size[key as keyof WalkerSize]}
              onCommit={(value) => {
                const checked = check(WalkerSizeSchema, { ...size, [key]: value });
                if (checked.ok) change({ size: checked.value });
                return checked;
              }}
              style={styles.length}
            />
          ))}
        </Row>
      </Section>

      {question}
    </DrawingScreen>
  );
}

interface SettingProps {
  label: string;
  unit: 'mm' | 'ms';
  value: number;
  min: number;
  max: number;
  step: number;
  onChange(value: number): void;
}

const Setting = ({ unit, ...slider }: SettingProps): ReactElement => (
  <Row gap="xs">
    <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.word}>
      {slider.label}
    </Text>
    <Slider {...slider} fineStep={1} spokenUnit={unit === 'mm' ? 'millimetres' : 'milliseconds'} />
    <Text mono maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.number}>
      {slider.value} {unit}
    </Text>
  </Row>
);

const styles = StyleSheet.create((_, { fontScale }) => ({
  word: { width: 84 * Math.min(fontScale, MAX_FONT_SCALE) },
  number: { minWidth: 66 * Math.min(fontScale, MAX_FONT_SCALE), textAlign: 'right' },
  length: { flexGrow: 1, flexBasis: 96 * fontScale },
}));
