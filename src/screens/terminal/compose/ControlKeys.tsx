import type { ReactElement } from 'react';
import { report } from '../../../ui';
import { useApi, useConnected } from '../../useApi';
import { Chip } from '../Chip';

const CONTROL_KEYS = { 'Ctrl-C': 0x03, 'Ctrl-D': 0x04, Esc: 0x1b, Tab: 0x09 };

export function ControlKeys(): ReactElement[] {
  const { terminal } = useApi();
  const disabled = !useConnected();
  return Object.entries(CONTROL_KEYS).map(([name, byte]) => (
    <Chip
      key={name}
      label={name}
      disabled={disabled}
      onPress={() => void terminal.sendKey(byte).then(report)}
    />
  ));
}
