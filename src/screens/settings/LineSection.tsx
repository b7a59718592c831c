import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { BAUD_PRESETS, DATA_BITS, PARITIES, STOP_BITS } from '../../model/preferences';
import { Choice, NumberField, report, Section, type ChoiceOption } from '../../ui';
import { useEngine } from '../useEngine';

function optionsOf<Value extends string | number>(values: readonly Value[]): ChoiceOption<Value>[] {
  return values.map((value) => ({
    value,
    label: String(value).replace(/^./, (first) => first.toUpperCase()),
  }));
}

export function LineSection(): ReactElement {
  const { library, connection } = useEngine();
  const { baud, dataBits, parity, stopBits } = useAtomValue(library.settings.atom);
  const { setLine } = connection;
  const isPreset = BAUD_PRESETS.some((preset) => preset === baud);
  return (
    <Section title="Serial line" note="Applied at once, and remembered for each kind of device.">
      <Choice<number>
        mono
        label="Baud rate"
        options={optionsOf(BAUD_PRESETS)}
        value={baud}
        onChange={(baud) => report(setLine({ baud }))}
      />
      <NumberField
        label="Other baud rate"
        placeholder="74880, 921600…"
        value={isPreset ? null : baud}
        onCommit={(baud) => setLine({ baud })}
        onClear={() => undefined}
      />
      <Choice
        mono
        label="Data bits"
        options={optionsOf(DATA_BITS)}
        value={dataBits}
        onChange={(dataBits) => report(setLine({ dataBits }))}
      />
      <Choice
        label="Parity"
        options={optionsOf(PARITIES)}
        value={parity}
        onChange={(parity) => report(setLine({ parity }))}
      />
      <Choice
        mono
        label="Stop bits"
        options={optionsOf(STOP_BITS)}
        value={stopBits}
        onChange={(stopBits) => report(setLine({ stopBits }))}
      />
    </Section>
  );
}
