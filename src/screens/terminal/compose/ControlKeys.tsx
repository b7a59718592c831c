import type { ReactElement } from 'react';
import { report } from '../../../ui';
import { useApi, useConnected } from '../../useApi';
import { Chip } from '../Chip';

const CONTROL_KEYS = { 'Ctrl-C': 0x03, 'Ctrl-D': 0x04, Esc: 0x1b, Tab: 0x09 };

type KeyName = keyof typeof CONTROL_KEYS;

export function ControlKeys({ names }: { names: KeyName[] }): ReactElement[] {
  const { terminal } = useApi();
  const disabled = !useConnected();
  return names.map((name) => (
    <Chip
      key={name}
      label={name}
      disabled={disabled}
      onPress={() => void terminal.sendKey(CONTROL_KEYS[name]).then(report)}
    />
  ));
}
