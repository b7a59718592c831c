import type { ReactElement } from 'react';
import { NumberField, report, Section, Switch } from '../../ui';
import { useApi, useTopic } from '../useApi';

export function AppSection(): ReactElement {
  const { app, remote } = useApi();
  const settings = useTopic('app.settings');
  const { forwardReplies } = useTopic('remote.config');
  const switchFor = (field: 'autoConnect' | 'keepAwake') => ({
    value: settings[field],
    onChange: (on: boolean) => app.choose({ [field]: on }).then(report),
  });
  return (
    <Section title="App">
      <Switch label="Auto-connect on attach" {...switchFor('autoConnect')} />
      <Switch label="Keep screen on" {...switchFor('keepAwake')} />
      <Switch
        label="Forward device replies over UDP"
        value={forwardReplies}
        onChange={(forwardReplies) => remote.configure({ forwardReplies }).then(report)}
      />
      <NumberField
        label="Maximum log lines"
        value={settings.maxLogLines}
        onCommit={(maxLogLines) => app.choose({ maxLogLines })}
      />
    </Section>
  );
}
