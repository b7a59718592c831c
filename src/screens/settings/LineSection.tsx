import type { ReactElement } from 'react';
import { BAUD_PRESETS, DATA_BITS, PARITIES, STOP_BITS } from '../../model/preferences';
import { Choice, NumberField, report, Section, type ChoiceOption } from '../../ui';
import { useApi, useTopic } from '../useApi';

function optionsOf<Value extends string | number>(values: readonly Value[]): ChoiceOption<Value>[] {
  return values.map((value) => ({
    value,
    label: String(value).replace(/^./, (first) => first.toUpperCase()),
  }));
}

export function LineSection(): ReactElement {
  const { configure } = useApi().connection;
  const { baud, dataBits, parity, stopBits } = useTopic('app.settings');
  const isPreset = BAUD_PRESETS.some((preset) => preset === baud);
  return (
    <Section title="Serial line" note="Applied at once, and remembered for each kind of device.">
      <Choice<number>
        mono
        label="Baud rate"
        options={optionsOf(BAUD_PRESETS)}
        value={baud}
        onChange={(baud) => configure({ baud }).then(report)}
      />
      <NumberField
        label="Other baud rate"
        placeholder="74880, 921600…"
        value={isPreset ? null : baud}
        onCommit={(baud) => configure({ baud })}
        onClear={() => undefined}
      />
      <Choice
        mono
        label="Data bits"
        options={optionsOf(DATA_BITS)}
        value={dataBits}
        onChange={(dataBits) => configure({ dataBits }).then(report)}
      />
      <Choice
        label="Parity"
        options={optionsOf(PARITIES)}
        value={parity}
        onChange={(parity) => configure({ parity }).then(report)}
      />
      <Choice
        mono
        label="Stop bits"
        options={optionsOf(STOP_BITS)}
        value={stopBits}
        onChange={(stopBits) => configure({ stopBits }).then(report)}
      />
    </Section>
  );
}
