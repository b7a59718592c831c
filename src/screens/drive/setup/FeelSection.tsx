import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import {
  DEAD_ZONE_RANGE,
  EXPO_RANGE,
  SMOOTHING_RANGE_MS,
  SWEEP_RANGE_MS,
  type Control,
} from '../../../model/drive/controls';
import {
  Choice,
  Column,
  Divider,
  Fold,
  report,
  Row,
  Section,
  Slider,
  Switch,
  Text,
} from '../../../ui';
import { useApi } from '../../useApi';

const MODES = [
  { value: 'position', label: 'Position' },
  { value: 'rate', label: 'Rate' },
] as const;
const ENDINGS = [
  { value: true, label: 'Spring back' },
  { value: false, label: 'Stay' },
];

const PERCENT = { times: 100, step: 1, symbol: '%', spokenUnit: 'percent' };
const MS = { times: 1, step: 20, symbol: ' ms', spokenUnit: 'milliseconds' };
const AMOUNTS = {
  deadZone: {
    ...PERCENT,
    ...DEAD_ZONE_RANGE,
    label: 'Dead zone',
    note: 'The middle that does nothing',
  },
  expo: { ...PERCENT, ...EXPO_RANGE, label: 'Expo', note: 'Finer near the middle' },
  smoothingMs: { ...MS, ...SMOOTHING_RANGE_MS, label: 'Smoothing', note: 'Softer, but later' },
  sweepMs: {
    ...MS,
    ...SWEEP_RANGE_MS,
    step: 100,
    label: 'Sweep time',
    note: 'From end to end, by rate or by a key',
  },
};

export function FeelSection({ control }: { control: Control }): ReactElement {
  const { drive } = useApi();
  const change = (patch: Partial<Control>) => drive.change(control.id, patch).then(report);
  const walks = control.job?.kind === 'gaits';

  const sweeps = control.mode === 'rate' || !control.springs;
  const keys = compact([
    'deadZone',
    'expo',
    !walks && 'smoothingMs',
    !walks && sweeps && 'sweepMs',
  ] as const);
  const valueOf = (key: keyof typeof AMOUNTS): number =>
    Math.round(AMOUNTS[key].times * control[key]);
  const summary = keys.map((key) => `${AMOUNTS[key].label} ${valueOf(key)}${AMOUNTS[key].symbol}`);

  function amount(key: keyof typeof AMOUNTS): ReactElement {
    const { label, note, min, max, times, step, symbol, spokenUnit } = AMOUNTS[key];
    const value = valueOf(key);
    return (
      <Column key={key} gap="none">
        <Row align="baseline">
          <Text>{label}</Text>
          <Text variant="note" style={styles.note}>
            {note}
          </Text>
          <Text mono>{value + symbol}</Text>
        </Row>
        <Row>
          <Slider
            {...{ label, value, step, spokenUnit }}
            min={times * min}
            max={times * max}
            onChange={(next) => change({ [key]: next / times })}
          />
        </Row>
      </Column>
    );
  }

  return (
    <Section flush title="How it feels">
      <Column padded>
        {!walks && (
          <>
            <Choice
              label="Moves by"
              options={MODES}
              value={control.mode}
              onChange={(mode) => change({ mode })}
            />
            <Choice
              label="When let go"
              options={ENDINGS}
              value={control.springs}
              onChange={(springs) => change({ springs })}
            />
          </>
        )}
        <Switch
          label="Invert"
          value={control.inverted}
          onChange={(inverted) => change({ inverted })}
        />
      </Column>
      <Divider />
      <Fold title="Fine tuning" note={summary.join(' · ')}>
        {keys.map(amount)}
      </Fold>
    </Section>
  );
}

const styles = StyleSheet.create({ note: { flex: 1 } });
