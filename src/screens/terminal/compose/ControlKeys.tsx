import type { ReactElement } from 'react';
import { CONTROL_KEYS } from '../../../engine/terminal/createTerminal';
import { report } from '../../../ui';
import { useEngine } from '../../useEngine';
import { Chip } from '../Chip';
import { useConnected } from '../../connection/useConnected';

export function ControlKeys(): ReactElement[] {
  const { terminal } = useEngine();
  const disabled = !useConnected();
  return CONTROL_KEYS.map((key) => (
    <Chip
      key={key.name}
      label={key.name}
      disabled={disabled}
      onPress={() => report(terminal.sendKey(key))}
    />
  ));
}
