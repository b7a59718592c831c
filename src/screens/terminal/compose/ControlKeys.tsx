import type { ReactElement } from 'react';
import { CONTROL_KEYS } from '../../../core/terminal/createTerminal';
import { report } from '../../../ui';
import { useCore } from '../../useCore';
import { Chip } from '../Chip';
import { useConnected } from '../../connection/useConnected';

export function ControlKeys(): ReactElement[] {
  const { terminal } = useCore();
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
