import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { NumberField, report, Section, Switch } from '../../ui';
import { useEngine } from '../useEngine';

export function AppSection(): ReactElement {
  const { library, remote } = useEngine();
  const { settings } = library;
  const { autoConnect, keepAwake, maxLogLines } = useAtomValue(settings.atom);
  const { forwardReplies } = useAtomValue(remote.configAtom);
  return (
    <Section title="App">
      <Switch
        label="Auto-connect on attach"
        value={autoConnect}
        onChange={(autoConnect) => report(settings.update({ autoConnect }))}
      />
      <Switch
        label="Keep screen on"
        value={keepAwake}
        onChange={(keepAwake) => report(settings.update({ keepAwake }))}
      />
      <Switch
        label="Forward device replies over UDP"
        value={forwardReplies}
        onChange={(forwardReplies) => report(remote.configure({ forwardReplies }))}
      />
      <NumberField
        label="Maximum log lines"
        value={maxLogLines}
        onCommit={(maxLogLines) => settings.update({ maxLogLines })}
      />
    </Section>
  );
}
