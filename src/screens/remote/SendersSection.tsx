import ShieldCheck from 'lucide-react-native/icons/shield-check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import {
  Banner,
  Column,
  Divider,
  Icon,
  IconButton,
  report,
  Row,
  Section,
  showToast,
  Switch,
  Text,
} from '../../ui';
import { useApi, useTopic } from '../useApi';

export function SendersSection(): ReactElement {
  const { remote } = useApi();
  const { approvedOnly, approvedHosts, forwardReplies } = useTopic('remote.config');
  const refusedHost = useTopic('remote.unapprovedHost');

  async function setApproved(host: string, approved: boolean): Promise<void> {
    if (!report(await (approved ? remote.approve : remote.unapprove)(host))) return;
    showToast(`${approved ? 'Approved' : 'Removed'} ${host}`, {
      label: 'Undo',
      onPress: () => setApproved(host, !approved),
    });
  }

  return (
    <Section flush title="Senders">
      <Column padded>
        <Switch
          label="Forward device replies"
          note="To the last sender, a line at a time."
          value={forwardReplies}
          onChange={(forwardReplies) => remote.configure({ forwardReplies }).then(report)}
        />
        <Switch
          label="Approved senders only"
          note={
            approvedOnly
              ? 'Send from a machine, then approve it.'
              : 'Off: any machine on this network can move the servos.'
          }
          value={approvedOnly}
          onChange={(approvedOnly) => remote.configure({ approvedOnly }).then(report)}
        />
      </Column>
      {refusedHost !== null && (
        <Banner
          tone="warning"
          message={`${refusedHost} was refused.`}
          action={{
            label: 'Approve',
            'aria-label': `Approve ${refusedHost}`,
            onPress: () => setApproved(refusedHost, true),
          }}
        />
      )}
      {approvedOnly &&
        approvedHosts.map((host) => (
          <Column key={host} gap="none">
            <Divider />
            <Row style={styles.host}>
              <Icon icon={ShieldCheck} color="trace" />
              <Text mono style={styles.address}>
                {host}
              </Text>
              <IconButton
                icon={X}
                color="muted"
                label={`Remove ${host}`}
                onPress={() => setApproved(host, false)}
              />
            </Row>
          </Column>
        ))}
    </Section>
  );
}

const styles = StyleSheet.create((theme) => ({
  host: { gap: theme.space.md, paddingLeft: theme.space.lg, paddingRight: theme.space.sm },
  address: { flex: 1 },
}));
