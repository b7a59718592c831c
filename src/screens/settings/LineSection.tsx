import { useState, type ReactElement } from 'react';
import { BAUD_PRESETS, DATA_BITS, PARITIES, STOP_BITS } from '../../model/settings';
import type { LineSettings } from '../../ports/serial';
import { Button, Choice, Column, Divider, Fold, NumberField, report, Section } from '../../ui';
import { useApi, useTopic } from '../useApi';

const capitalised = (word: unknown): string =>
  String(word).replace(/^./, (one) => one.toUpperCase());

export function LineSection(): ReactElement {
  const { configure } = useApi().connection;
  const settings = useTopic('app.settings');
  // Tapping a preset makes the other field afresh, without its refused text and error.
  const [presetTaps, setPresetTaps] = useState(0);
  const usualBaud = useTopic('joints.wiring', ({ board }) => board.baud);
  const isPreset = BAUD_PRESETS.some((preset) => preset === settings.baud);
  const choice = (field: keyof LineSettings, label: string, values: readonly unknown[]) => (
    <Choice
      mono={field !== 'parity'}
      label={label}
      options={values.map((value) => ({ value, label: capitalised(value) }))}
      value={settings[field]}
      onChange={(value) => {
        if (field === 'baud') setPresetTaps(presetTaps + 1);
        void configure({ [field]: value }).then(report);
      }}
    />
  );
  return (
    <Section
      flush
      title="Serial line"
      note="Applied at once, and remembered for each kind of device."
    >
      <Column padded>
        {choice('baud', 'Baud rate', BAUD_PRESETS)}
        <NumberField
          key={presetTaps}
          label="Other baud rate"
          placeholder="74880, 921600…"
          value={isPreset ? null : settings.baud}
          onCommit={(baud) => configure({ baud })}
          onClear={() => undefined}
        />
        {settings.baud !== usualBaud && (
          <Button
            label={`Use the board's rate, ${usualBaud}`}
            onPress={() => configure({ baud: null }).then(report)}
          />
        )}
      </Column>
      <Divider />
      <Fold
        title="Data bits, parity and stop bits"
        note={`${settings.dataBits}, ${settings.parity} and ${settings.stopBits}`}
      >
        {choice('dataBits', 'Data bits', DATA_BITS)}
        {choice('parity', 'Parity', PARITIES)}
        {choice('stopBits', 'Stop bits', STOP_BITS)}
      </Fold>
    </Section>
  );
}
