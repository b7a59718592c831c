import Feather from 'lucide-react-native/icons/feather';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactElement } from 'react';
import { Button, ConfirmDialog, IconButton, report } from '../../ui';
import { useApi, useConnected, useTopic } from '../useApi';

const FALLS = 'A relaxed servo holds nothing, so an arm or a leg will fall. Support it first.';
const WAKES = {
  measured: 'You can then pose it by hand, and Wake holds it where it is.',
  blind:
    'This board cannot tell where a servo has gone, so put it back by hand before you wake it.',
};

interface RelaxButtonProps {
  /** Null means all. */
  channel: number | null;
  wakes: boolean;
  iconOnly?: boolean;
  disabled?: boolean;
}

/** The first Relax ever asks first. */
export function RelaxButton({
  channel,
  wakes,
  iconOnly,
  disabled,
}: RelaxButtonProps): ReactElement {
  const { app, servos } = useApi();
  const wasWarned = useTopic('app.settings', (settings) => settings.wasWarnedOfRelax);
  const hasFeedback = useTopic('joints.wiring', ({ board }) => board.hasFeedback);
  const connected = useConnected();
  const [asking, setAsking] = useState(false);
  const verb = wakes ? 'Wake' : 'Relax';
  const Control = iconOnly ? IconButton : Button;

  function press(): void {
    if (wakes || wasWarned) void servos[wakes ? 'wake' : 'relax'](channel).then(report);
    else setAsking(true);
  }

  function confirm(): void {
    setAsking(false);
    void app.choose({ wasWarnedOfRelax: true });
    void servos.relax(channel).then(report);
  }

  return (
    <>
      <Control
        variant="quiet"
        icon={wakes ? Zap : Feather}
        label={channel === null ? `${verb} all` : verb}
        aria-label={channel === null ? `${verb} all` : `${verb} channel ${channel}`}
        disabled={disabled || !connected}
        onPress={press}
      />
      {asking && (
        <ConfirmDialog
          title="It will fall"
          message={`${FALLS} ${hasFeedback ? WAKES.measured : WAKES.blind}`}
          confirmLabel="Relax"
          onConfirm={confirm}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

/** One joint's, where the board can relax. */
export function RelaxJoint(props: { channel: number; iconOnly?: boolean }): ReactElement | null {
  const canRelax = useTopic('joints.wiring', ({ board }) => board.canRelax);
  const isRelaxed = useTopic('servos.relaxed', (relaxed) => relaxed.includes(props.channel));
  return canRelax ? <RelaxButton {...props} wakes={isRelaxed} /> : null;
}
