import Link2 from 'lucide-react-native/icons/link-2';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import type { WiredJoint } from '../../model/joints/wiring';
import { Icon, NumberInput, Row, Slider, Switch, Text } from '../../ui';
import { useApi } from '../useApi';
import { useRow, useRowValue } from './useRow';

interface Faulting {
  onFault(message: string | null): void;
}

export function EnableSwitch({ channel }: { channel: number }): ReactElement {
  const { control } = useApi();
  return (
    <Switch
      hideLabel
      label={`Channel ${channel} enabled`}
      value={useRow(channel, 'enabled')}
      onChange={(enabled) => control.setEnabled(channel, enabled)}
    />
  );
}

export function PulseSlider(props: Faulting & { wired: WiredJoint }): ReactElement {
  const { joint, rangeUs, scale } = props.wired;
  const { control } = useApi();
  const positionKnown = useRow(joint.channel, 'positionKnown');
  return (
    <Slider
      label={`Channel ${joint.channel} pulse`}
      value={useRowValue(props.wired, 'pulseUs')}
      spokenValue={useRowValue(props.wired, 'numberUs')}
      spokenUnit={positionKnown ? scale.name : `${scale.name}, position unknown`}
      {...scale.range(rangeUs)}
      step={scale.step}
      fineStep={scale.dragStep}
      origin={scale.show(joint.homeUs)}
      uncertain={!positionKnown}
      onChange={(next) => {
        props.onFault(null);
        return control.setPulse(joint.channel, scale.read(next), { send: true });
      }}
    />
  );
}

export function PulseInput(
  props: Faulting & { wired: WiredJoint; invalid: boolean },
): ReactElement {
  const { invalid, onFault } = props;
  const { scale } = props.wired;
  const { channel } = props.wired.joint;
  const { control } = useApi();
  const isDecimal = scale.fineStep < 1;
  const input = (
    <NumberInput
      label={`Channel ${channel} value`}
      value={useRowValue(props.wired, 'numberUs')}
      invalid={invalid}
      onFault={onFault}
      clamps
      decimal={isDecimal}
      onCommit={(typed, cause) =>
        control.setPulse(channel, scale.read(typed), { send: cause === 'enter' })
      }
      style={[styles.input(isDecimal), !invalid && styles.quiet]}
    />
  );
  if (!isDecimal) return input;
  return (
    <Row gap="none">
      {input}
      <Text aria-hidden variant="note" style={styles.symbol}>
        {scale.symbol}
      </Text>
    </Row>
  );
}

export function MirrorReadout(props: {
  wired: WiredJoint;
  leader: number;
  roomy: boolean;
}): ReactElement {
  const pulseUs = useRow(props.wired.joint.channel, 'numberUs');
  return (
    <Row fill style={styles.mirror(props.roomy)}>
      <Icon icon={Link2} color="muted" />
      <Text variant="note" style={styles.leader}>
        Mirrors channel {props.leader}
      </Text>
      <Text color="muted" mono>
        {props.wired.scale.show(pulseUs)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  leader: { flex: 1, marginHorizontal: theme.space.xs },
  input: (isDecimal: boolean) => ({
    width: 22 + (isDecimal ? 44 : 37) * runtime.fontScale,
    paddingLeft: isDecimal ? theme.space.xs : 10,
    paddingRight: isDecimal ? 14 : 0,
    // On Android a list cannot be scrolled from a field whose text is centred.
    _web: { paddingLeft: 0, textAlign: isDecimal ? 'right' : 'center' },
  }),
  symbol: { position: 'absolute', right: 2, width: 12, pointerEvents: 'none' },
  quiet: { borderColor: theme.colors.rule, backgroundColor: theme.colors.ground },
  // Its value lines up with the fields above and below.
  mirror: (roomy: boolean) => ({
    minHeight: theme.target,
    paddingLeft: theme.space.md,
    paddingRight: (roomy ? 2 : 1) * theme.target + 10,
  }),
}));
