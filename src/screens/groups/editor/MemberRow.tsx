import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { resolveTargets, type Wiring } from '../../../model/wiring';
import { PULSE_RANGE_US } from '../../../model/pose';
import { FieldError, IconButton, NumberInput, Row, Slider, Text } from '../../../ui';
import type { DraftActions, Member } from './useDraft';

interface MemberRowProps {
  member: Member;
  wiring: Wiring;
  actions: DraftActions;
}

export const MemberRow = memo(function MemberRow({ member, wiring, actions }: MemberRowProps) {
  const { channel, pulseUs, fieldFault } = member;
  const found = wiring.channels.get(channel);
  const allowed = resolveTargets(wiring, [member]);
  const fault = fieldFault ?? (allowed.ok ? undefined : allowed.reason);
  // A typed pulse is kept even outside the limits, so that Save refuses it instead of guessing.
  const setPulse = (pulseUs: number): void => actions.changeMember(channel, { pulseUs });

  return (
    <View style={styles.row}>
      {found?.joint.name ? (
        <Text variant="note" color="ink" numberOfLines={1}>
          {found.joint.name}
        </Text>
      ) : null}
      <Row gap="xs">
        <Text variant="strong" mono style={styles.number}>
          {channel}
        </Text>
        <Slider
          label={`Channel ${channel} pulse`}
          value={pulseUs}
          spokenUnit="microseconds"
          {...(found?.rangeUs ?? PULSE_RANGE_US)}
          step={10}
          origin={found?.joint.homeUs}
          disabled={!found || found.leader !== null}
          onChange={setPulse}
          style={styles.slider}
        />
        <NumberInput
          label={`Channel ${channel} value`}
          value={pulseUs}
          invalid={fault !== undefined}
          onCommit={setPulse}
          onFault={(message) => actions.changeMember(channel, { fieldFault: message ?? undefined })}
          style={styles.input}
        />
        <IconButton
          icon={X}
          color="muted"
          label={`Remove channel ${channel}`}
          onPress={() => actions.remove(channel)}
        />
      </Row>
      {fault !== undefined && <FieldError message={fault} />}
    </View>
  );
});

const styles = StyleSheet.create((theme, { fontScale }) => ({
  row: {
    padding: theme.space.xs,
    paddingLeft: theme.space.lg,
    borderBottomWidth: 1,
    borderColor: theme.colors.rule,
  },
  number: { minWidth: 20 * fontScale },
  slider: { flex: 1, marginRight: theme.space.xs },
  input: { width: 24 + 37 * fontScale, paddingHorizontal: 0, textAlign: 'center' },
}));
