import Gauge from 'lucide-react-native/icons/gauge';
import Repeat from 'lucide-react-native/icons/repeat';
import SkipBack from 'lucide-react-native/icons/skip-back';
import StepForward from 'lucide-react-native/icons/step-forward';
import { useState, type ReactElement } from 'react';
import { Choice, Dialog, Row } from '../../../ui';
import { useConnected } from '../../connection/useConnected';
import { Tool } from '../Tool';
import { playButton } from './playButton';
import { useTransport } from './useTransport';

const SPEEDS = [0.1, 0.25, 0.5, 0.75, 1, 1.5, 2, 4].map((value) => ({ value, label: `${value}×` }));

export function TransportBar({ id }: { id: string }): ReactElement {
  const transport = useTransport(id);
  const { status, passes, speed, choose } = transport;
  const offline = !useConnected();
  const [pickingSpeed, setPickingSpeed] = useState(false);
  const loops = passes === Infinity;
  return (
    <Row gap="xs">
      <Tool
        icon={Repeat}
        label="Loop"
        selected={loops}
        onPress={() => choose({ passes: loops ? 1 : Infinity })}
      />
      <Tool
        icon={Gauge}
        label={`${speed}×`}
        aria-label={`Speed ${speed}×`}
        onPress={() => setPickingSpeed(true)}
      />
      <Tool icon={SkipBack} label="End" disabled={!status} onPress={transport.end} />
      <Tool
        icon={StepForward}
        label="Step"
        aria-label="Step once"
        disabled={offline}
        onPress={transport.step}
      />
      <Tool primary {...playButton(transport)} disabled={offline} onPress={transport.playOrPause} />
      <Dialog visible={pickingSpeed} title="Speed" onClose={() => setPickingSpeed(false)}>
        <Choice
          hideLabel
          mono
          label="Speed"
          layout="list"
          note="Applies from the next step. Speed caps still hold."
          options={SPEEDS}
          value={speed}
          onChange={(chosen) => {
            choose({ speed: chosen });
            setPickingSpeed(false);
          }}
        />
      </Dialog>
    </Row>
  );
}
