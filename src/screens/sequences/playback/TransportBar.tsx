import Gauge from 'lucide-react-native/icons/gauge';
import Repeat from 'lucide-react-native/icons/repeat';
import SkipBack from 'lucide-react-native/icons/skip-back';
import StepForward from 'lucide-react-native/icons/step-forward';
import { memo, useState } from 'react';
import { ChoiceDialog, report, Row, Tool } from '../../../ui';
import { useApi, useConnected } from '../../useApi';
import { useTransport } from './useTransport';

const SPEEDS = [0.1, 0.25, 0.5, 0.75, 1, 1.5, 2, 4].map((value) => ({ value, label: `${value}×` }));

export const TransportBar = memo(function TransportBar({ id }: { id: string }) {
  const { choose, step } = useApi().sequences;
  const { status, loops, speed, playButton, end } = useTransport(id);
  const offline = !useConnected();
  const [pickingSpeed, setPickingSpeed] = useState(false);
  return (
    <Row gap="none">
      <Tool
        icon={Repeat}
        label="Loop"
        selected={loops}
        onPress={() => choose(id, { passes: loops ? 1 : Infinity })}
      />
      <Tool
        icon={Gauge}
        label={`${speed}×`}
        aria-label={`Speed ${speed}×`}
        onPress={() => setPickingSpeed(true)}
      />
      <Tool icon={SkipBack} label="End" disabled={!status} onPress={end} />
      <Tool
        icon={StepForward}
        label="Step"
        aria-label="Step once"
        disabled={offline}
        onPress={() => step(id).then(report)}
      />
      <Tool primary {...playButton} />
      <ChoiceDialog
        mono
        visible={pickingSpeed}
        label="Speed"
        note="Applies from the next step. Speed caps still hold."
        options={SPEEDS}
        value={speed}
        onChange={(chosen) => choose(id, { speed: chosen })}
        onClose={() => setPickingSpeed(false)}
      />
    </Row>
  );
});
