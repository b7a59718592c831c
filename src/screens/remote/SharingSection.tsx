import Laptop from 'lucide-react-native/icons/laptop';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import type { ValueOf } from '../../client/types';
import {
  Button,
  Column,
  ConfirmDialog,
  Field,
  FieldError,
  Icon,
  report,
  Row,
  Section,
  Switch,
  Text,
} from '../../ui';
import { useApi, useTopic } from '../useApi';

type Computer = ValueOf<'sharing.state'>['computers'][number];

export function SharingSection(): ReactElement {
  const { sharing } = useApi();
  const { isGuest, isOn, fault, code, computers } = useTopic('sharing.state');
  return (
    <Section flush title="Screens on a computer">
      {!isGuest && (
        <Column padded>
          <Switch
            label="Sharing"
            note="A paired computer can do all that you can here."
            value={isOn}
            onChange={(next) => sharing.switchOn(next).then(report)}
          />
          {fault !== null && <FieldError message={fault} />}
          {code !== null && <Invitation code={code} />}
        </Column>
      )}
      {isOn && computers.map((computer) => <ComputerRow key={computer.id} {...computer} />)}
    </Section>
  );
}

function Invitation({ code }: { code: string }): ReactElement {
  const { port } = useTopic('remote.config');
  const { address } = useTopic('remote.server');
  if (!address) return <Text variant="note">Join the computer’s network to pair it.</Text>;
  return (
    <>
      <Field label="To pair a computer, run this on it">
        <Text mono selectable>{`servo-terminal app --connect ${address.host}:${port}`}</Text>
      </Field>
      <Field label="Pairing code">
        <Text variant="title" mono selectable>
          {code}
        </Text>
      </Field>
    </>
  );
}

function ComputerRow({ id, name, pairedAt, isConnected, isThis }: Computer): ReactElement {
  const { sharing } = useApi();
  const [isAsking, setAsking] = useState(false);
  const standing = isConnected
    ? 'Connected'
    : `Paired on ${new Date(pairedAt).toLocaleDateString()}`;
  return (
    <Row style={styles.row}>
      <Icon icon={Laptop} color={isConnected ? 'trace' : 'muted'} />
      <Column fill gap="none">
        <Text numberOfLines={1}>{name}</Text>
        <Text variant="note">{isThis ? 'This computer' : standing}</Text>
      </Column>
      <Button
        variant="quiet"
        label="Revoke"
        aria-label={`Revoke ${name}`}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        visible={isAsking}
        title={`Revoke ${name}?`}
        message="It is cut off at once, and needs a new code from the robot to connect again."
        confirmLabel="Revoke"
        onClose={() => setAsking(false)}
        onConfirm={() => {
          setAsking(false);
          void sharing.revoke(id).then(report);
        }}
      />
    </Row>
  );
}

/** A line on every screen, while anyone else could move the robot from theirs. */
export function OthersConnected(): ReactElement | null {
  const others = useTopic('sharing.state', ({ isHostWatching, computers }) => [
    ...(isHostWatching ? ['the robot’s own screen'] : []),
    ...computers
      .filter(({ isConnected, isThis }) => isConnected && !isThis)
      .map(({ name }) => name),
  ]);
  if (others.length === 0) return null;
  return (
    <Row role="status" style={styles.others}>
      <Icon icon={Laptop} color="trace" />
      <Column fill>
        <Text
          variant="note"
          color="ink"
          numberOfLines={2}
        >{`Also connected: ${others.join(', ')}`}</Text>
      </Column>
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
  others: {
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.xs,
    backgroundColor: theme.colors.traceWash,
  },
}));
