import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import type { ValueOf } from '../../client/types';
import type { RemoteConfig } from '../../model/remoteConfig';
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
import { useApi, useTopic } from '../useApi';

function describe(
  { status, fault }: ValueOf<'remote.server'>,
  { port, paused }: RemoteConfig,
): string {
  if (fault !== null) return 'Off. Try again, or try another port.';
  if (status === 'off') return 'Off. With it on, scripts on this network can move the robot.';
  if (status === 'waiting') return 'It starts when there is a network.';
  return paused ? 'Paused by Stop until you tap Resume.' : `Listening on port ${port}.`;
}

export function ServerSection(): ReactElement {
  const { remote } = useApi();
  const config = useTopic('remote.config');
  const server = useTopic('remote.server');
  const { address, fault } = server;
  return (
    <Section title="Remote control">
      <Column gap="xs">
        <Switch
          label="UDP server"
          note={describe(server, config)}
          value={config.enabled}
          onChange={(enabled) => remote.configure({ enabled }).then(report)}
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
