import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AS_SHOWN, resolveTargets, scaleAt, type Wiring } from '../../../model/joints/wiring';
import { PULSE_RANGE_US, type Target } from '../../../model/poses/pose';
import { FieldError, IconButton, NumberInput, Row, Slider, Text } from '../../../ui';

export interface Member extends Target {
  /** Why the text in its field is not a pulse. */
  fieldFault?: string;
}

interface MemberRowProps {
  member: Member;
  wiring: Wiring;
  /** Null removes it. */
  onChange(channel: number, member: Member | null): void;
}

export const MemberRow = memo(function MemberRow({ member, wiring, onChange }: MemberRowProps) {
  const { channel, pulseUs, fieldFault } = member;
  const found = wiring.channels.get(channel);
  const scale = scaleAt(wiring, channel);
  const allowed = resolveTargets(wiring, [member], AS_SHOWN);
  const fault = fieldFault ?? (allowed.ok ? undefined : allowed.reason);
  // A typed pulse is kept even outside the limits, so that Save refuses it instead of guessing.
  const setPulse = (shown: number): void =>
    onChange(channel, { channel, pulseUs: scale.read(shown) });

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
          value={scale.show(pulseUs)}
          spokenUnit={scale.name}
          {...scale.range(found?.rangeUs ?? PULSE_RANGE_US)}
          step={scale.step}
          fineStep={scale.dragStep}
          origin={found && scale.show(found.joint.homeUs)}
          disabled={!found || found.leader !== null}
          onChange={setPulse}
        />
        <NumberInput
          label={`Channel ${channel} value`}
          value={scale.show(pulseUs)}
          decimal={scale.fineStep < 1}
          invalid={fault !== undefined}
          // A promise, so that a press that commits it waits for the new draft.
          onCommit={async (typed) => setPulse(typed)}
          onFault={(message) => onChange(channel, { ...member, fieldFault: message ?? undefined })}
          style={styles.input}
        />
        <IconButton
          icon={X}
          color="muted"
          label={`Remove channel ${channel}`}
          onPress={() => onChange(channel, null)}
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
  input: { width: 24 + 37 * fontScale, paddingHorizontal: 0, textAlign: 'center' },
}));
