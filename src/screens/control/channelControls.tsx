import { useAtomValue } from 'jotai';
import Link2 from 'lucide-react-native/icons/link-2';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import type { WiredJoint } from '../../model/wiring';
import { Icon, NumberInput, Row, Slider, Switch, Text } from '../../ui';
import { useEngine } from '../useEngine';
import { useRowAtoms } from './useRowAtoms';

const SLIDER_STEP_US = 10;

interface Faulting {
  onFault(message: string | null): void;
}

export function EnableSwitch({ channel }: { channel: number }): ReactElement {
  const { control } = useEngine();
  const { enabledAtom } = useRowAtoms(channel);
  return (
    <Switch
      hideLabel
      label={`Channel ${channel} enabled`}
      value={useAtomValue(enabledAtom)}
      onChange={(enabled) => control.setEnabled(channel, enabled)}
    />
  );
}

export function PulseSlider(props: Faulting & { wired: WiredJoint }): ReactElement {
  const { joint, rangeUs } = props.wired;
  const { control } = useEngine();
  const { pulseAtom, knownAtom } = useRowAtoms(joint.channel);
  const positionKnown = useAtomValue(knownAtom);
  return (
    <Slider
      label={`Channel ${joint.channel} pulse`}
      value={useAtomValue(pulseAtom)}
      spokenUnit={positionKnown ? 'microseconds' : 'microseconds, position unknown'}
      min={rangeUs.min}
      max={rangeUs.max}
      step={SLIDER_STEP_US}
      origin={joint.homeUs}
      uncertain={!positionKnown}
      onChange={(next) => {
        props.onFault(null);
        control.setPulse(joint.channel, next);
      }}
      style={styles.slider}
    />
  );
}

export function PulseInput(props: Faulting & { channel: number; invalid: boolean }): ReactElement {
  const { channel, invalid, onFault } = props;
  const { control } = useEngine();
  return (
    <NumberInput
      label={`Channel ${channel} value`}
      value={useAtomValue(useRowAtoms(channel).pulseAtom)}
      invalid={invalid}
      onFault={onFault}
      clamps
      onCommit={(pulseUs, cause) => control.setPulse(channel, pulseUs, { send: cause === 'enter' })}
      style={[styles.input, !invalid && styles.quiet]}
    />
  );
}

export function MirrorReadout(props: {
  channel: number;
  leader: number;
  roomy: boolean;
}): ReactElement {
  const pulseUs = useAtomValue(useRowAtoms(props.channel).pulseAtom);
  return (
    <Row fill style={styles.mirror(props.roomy)}>
      <Icon icon={Link2} color="muted" />
      <Text variant="note" style={styles.slider}>
        Mirrors channel {props.leader}
      </Text>
      <Text color="muted" mono>
        {pulseUs}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  slider: { flex: 1, marginHorizontal: theme.space.xs },
  input: {
    width: 22 + 37 * runtime.fontScale,
    paddingLeft: 10,
    paddingRight: 0,
    // On Android a list cannot be scrolled from a field whose text is centred.
    _web: {
      display: 'block',
      paddingLeft: 0,
      textAlign: 'center',
      contain: 'strict',
      height: theme.target,
    },
  },
  quiet: { borderColor: theme.colors.rule, backgroundColor: theme.colors.ground },
  // Its value lines up with the fields above and below.
  mirror: (roomy: boolean) => ({
    minHeight: theme.target,
    paddingLeft: theme.space.md,
    paddingRight: (roomy ? 2 : 1) * theme.target + 10,
  }),
}));
