import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import type { ServerState } from '../../core/remote/server';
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
import { useCore } from '../useCore';

function describe({ status }: ServerState, paused: boolean): string {
  if (status === 'off') return 'Off. Switch on to take commands from other machines.';
  if (status === 'waiting') return 'Waiting. It starts when there is a network.';
  return paused ? 'Paused. Moves get ERR stopped until you tap Resume.' : 'Listening';
}

export function ServerSection(): ReactElement {
  const { remote } = useCore();
  const { enabled, port, paused } = useAtomValue(remote.configAtom);
  const server = useAtomValue(remote.serverAtom);
  const { address, fault } = server;
  return (
    <Section title="Remote control">
      <Column gap="xs">
        <Switch
          label="UDP server"
          note={describe(server, paused)}
          value={enabled}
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
          {address && address.others.length > 0 && (
            <Text variant="note" mono selectable>
              also {address.others.map(({ host }) => host).join(', ')}
            </Text>
          )}
        </Field>
        <NumberField label="Port" value={port} onCommit={(port) => remote.configure({ port })} />
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create((theme) => ({
  address: { flexGrow: 1, flexShrink: 1 },
  host: { minHeight: theme.target },
}));
