import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import type { RemoteConfig } from '../../model/preferences';
import type { ServerState } from '../../engine/inputs/udp/server';
import {
  Column,
  Field,
  FieldError,
  NumberField,
  report,
  Row,
  Section,
  Switch,
  Text,
} from '../../ui';
import { useEngine } from '../useEngine';

function describe({ status, fault }: ServerState, { port, paused }: RemoteConfig): string {
  if (fault !== null) return 'Off. Try again, or try another port.';
  if (status === 'off') return 'Off. No other machine is heard.';
  if (status === 'waiting') return 'It starts when there is a network.';
  return paused ? 'Paused by Stop until you tap Resume.' : `Listening on port ${port}.`;
}

export function ServerSection(): ReactElement {
  const { remote } = useEngine();
  const config = useAtomValue(remote.configAtom);
  const server = useAtomValue(remote.serverAtom);
  const { address, fault } = server;
  return (
    <Section title="Remote control">
      <Column gap="xs">
        <Switch
          label="UDP server"
          note={describe(server, config)}
          value={config.enabled}
          onChange={(enabled) => report(remote.configure({ enabled }))}
        />
        {fault !== null && <FieldError message={fault} />}
      </Column>
      <Row wrap gap="md" align="flex-start">
        <Field label="IP address" style={styles.address}>
          <Row style={styles.host}>
            <Text variant="title" mono={address !== null} selectable>
              {address?.host ?? 'Not on a network'}
            </Text>
          </Row>
        </Field>
        <NumberField
          label="Port"
          value={config.port}
          onCommit={(port) => remote.configure({ port })}
        />
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create((theme) => ({
  address: { flexGrow: 1, flexShrink: 1 },
  host: { minHeight: theme.target },
}));
