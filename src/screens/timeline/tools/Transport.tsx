import Circle from 'lucide-react-native/icons/circle-dot';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import SkipBack from 'lucide-react-native/icons/skip-back';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { report, Row, showToast, Tool } from '../../../ui';
import { useTransport } from '../../sequences/playback/useTransport';
import { useApi, useConnected, useTopic } from '../../useApi';
import { get, isRange, type DeskProps } from '../desk';

export function Transport({ desk, opened: { id, isEmpty } }: DeskProps): ReactElement {
  const { timeline, sequences, control } = useApi();
  const { status, loops } = useTransport(id);
  const live = useTopic('control.moves', (moves) => moves.live);
  const isPreviewed = useTopic('drawing.previewedId') === id;
  const offline = !useConnected();

  function record(): void {
    const [armed, span] = [get(desk.armed), get(desk.span)];
    if (armed.length === 0) return showToast('Tap the names of the lanes to record, then Record');
    void timeline.record(id, armed, isRange(span) ? span : null).then(report);
  }

  return (
    <Row gap="none">
      <Tool icon={SkipBack} label="Start" aria-label="To the start" onPress={() => desk.scrub(0)} />
      <Tool
        icon={Repeat}
        label="Loop"
        selected={loops}
        onPress={() => sequences.choose(id, { passes: loops ? 1 : Infinity })}
      />
      <Tool icon={Zap} label="Live" selected={live} onPress={() => control.setLive(!live)} />
      <Tool icon={Circle} label="Record" disabled={offline} onPress={record} />
      {status === 'playing' || isPreviewed ? (
        <Tool
          primary
          icon={Pause}
          label="Pause"
          aria-label="Pause"
          onPress={() => timeline.pause(id)}
        />
      ) : (
        <Tool
          primary
          icon={Play}
          label="Play"
          aria-label="Play"
          disabled={isEmpty}
          onPress={() => timeline.play(id).then(report)}
        />
      )}
    </Row>
  );
}
