import { useAtomValue } from 'jotai';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import {
  Banner,
  Column,
  Divider,
  IconButton,
  report,
  Row,
  Section,
  showToast,
  Switch,
  Text,
} from '../../ui';
import { useCore } from '../useCore';

export function SendersSection(): ReactElement {
  const { remote } = useCore();
  const { approvedOnly, approvedHosts, forwardReplies } = useAtomValue(remote.configAtom);
  const refusedHost = useAtomValue(remote.unapprovedHostAtom);

  const approve = (host: string): void => void report(remote.approve(host));

  function remove(host: string): void {
    if (!report(remote.unapprove(host))) return;
    showToast(`Removed ${host}`, { label: 'Undo', onPress: () => approve(host) });
  }

  return (
    <Section flush title="Senders">
      <Column padded>
        <Switch
          label="Forward device replies"
          note="To the last sender, a line at a time."
          value={forwardReplies}
          onChange={(forwardReplies) => report(remote.configure({ forwardReplies }))}
        />
        <Switch
          label="Approved senders only"
          note={
            approvedOnly
              ? 'Send anything from a machine, then approve it here.'
              : 'Off: any machine on this network can move the servos.'
          }
          value={approvedOnly}
          onChange={(approvedOnly) => report(remote.configure({ approvedOnly }))}
        />
      </Column>
      {refusedHost !== null && (
        <Banner
          tone="warning"
          message={`${refusedHost} was refused.`}
          action={{
            label: 'Approve',
            'aria-label': `Approve ${refusedHost}`,
            onPress: () => approve(refusedHost),
          }}
        />
      )}
      {approvedOnly &&
        approvedHosts.map((host) => (
          <Column key={host} gap="none">
            <Divider />
            <Row style={styles.host}>
              <Text mono>{host}</Text>
              <IconButton
                icon={X}
                color="muted"
                label={`Remove ${host}`}
                onPress={() => remove(host)}
              />
            </Row>
          </Column>
        ))}
    </Section>
  );
}

const styles = StyleSheet.create((theme) => ({
  host: {
    justifyContent: 'space-between',
    paddingLeft: theme.space.lg,
    paddingRight: theme.space.sm,
  },
}));
