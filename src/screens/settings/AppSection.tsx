import type { ReactElement } from 'react';
import { NumberField, report, Section, Switch } from '../../ui';
import { useApi, useTopic } from '../useApi';

export function AppSection(): ReactElement {
  const { app, remote } = useApi();
  const { autoConnect, keepAwake, maxLogLines } = useTopic('app.settings');
  const { forwardReplies } = useTopic('remote.config');
  return (
    <Section title="App">
      <Switch
        label="Auto-connect on attach"
        value={autoConnect}
        onChange={(autoConnect) => app.choose({ autoConnect }).then(report)}
      />
      <Switch
        label="Keep screen on"
        value={keepAwake}
        onChange={(keepAwake) => app.choose({ keepAwake }).then(report)}
      />
      <Switch
        label="Forward device replies over UDP"
        value={forwardReplies}
        onChange={(forwardReplies) => remote.configure({ forwardReplies }).then(report)}
      />
      <NumberField
        label="Maximum log lines"
        value={maxLogLines}
        onCommit={(maxLogLines) => app.choose({ maxLogLines })}
      />
    </Section>
  );
}
