import Flag from 'lucide-react-native/icons/flag';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import type { ValueOf } from '../../client/types';
import { Button, Column, Icon, IconButton, Row, Text } from '../../ui';
import { useApi, useUndoable } from '../useApi';

type Sender = ValueOf<'remote.access'>['senders'][number];

const STANDINGS = {
  allowed: { icon: ShieldCheck, color: 'trace', note: 'Approved by --allow, for this run' },
  approved: { icon: ShieldCheck, color: 'trace', note: 'Approved' },
  first: { icon: Flag, color: 'trace', note: 'Came first' },
  refused: { icon: ShieldAlert, color: 'warning', note: 'Refused' },
} as const;

export function SenderRow({ address, standing }: Sender): ReactElement {
  const { remote } = useApi();
  const showDone = useUndoable();
  const { icon, color, note } = STANDINGS[standing];
  return (
    <Row style={styles.row}>
      <Icon icon={icon} color={color} />
      <Row fill wrap gap="none" style={styles.content}>
        <Column gap="none" style={styles.words}>
          <Text mono selectable maxFontSizeMultiplier={1.5}>
            {address}
          </Text>
          <Text variant="note">{note}</Text>
        </Column>
        {(standing === 'first' || standing === 'refused') && (
          <Button
            variant="quiet"
            label="Approve"
            aria-label={`Approve ${address}`}
            onPress={async () => showDone(await remote.approve(address), `Approved ${address}`)}
          />
        )}
      </Row>
      {standing !== 'allowed' && (
        <IconButton
          icon={X}
          color="muted"
          label={`Remove ${address}`}
          onPress={async () => showDone(await remote.remove(address), `Removed ${address}`)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    minHeight: theme.target + theme.space.sm,
    paddingLeft: theme.space.lg,
    paddingRight: theme.space.xs,
    borderTopWidth: 1,
    borderColor: theme.colors.rule,
  },
  content: { justifyContent: 'flex-end' },
  // Approve goes below before an address is broken in two.
  words: { flexGrow: 1, flexShrink: 1, paddingVertical: theme.space.xs },
}));
