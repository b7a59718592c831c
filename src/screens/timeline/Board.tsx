import isEqual from 'fast-deep-equal';
import { useAtomValue } from 'jotai';
import { useEffect, useLayoutEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { xOf } from '../../model/timeline/view';
import { NATIVE_DRIVER, PlainAnimated, Text } from '../../ui';
import { SoundLane } from '../sound/SoundLane';
import { get, type Desk, type DeskProps } from './desk';
import { frameStyles } from './LaneFrame';
import { Lanes } from './lanes/Lanes';
import { Ruler } from './Ruler';
import { useTake } from './take/useTake';
import { usePlayhead } from './usePlayhead';
import { isInView } from './views';

/** The ruler and the lanes, drawn as traces and pads, with the playhead over them all. */
export function Board(props: DeskProps): ReactElement {
  const take = useTake(props.desk.id);
  return (
    <View style={styles.board}>
      <View style={styles.fixed}>
        <Ruler {...props} disabled={take !== null} />
        <SoundLane {...props} disabled={take !== null} />
      </View>
      <Lanes {...props} recorded={take?.lanes} />
      <View style={styles.over}>
        <View style={frameStyles.heads} />
        <View style={frameStyles.content}>
          <Playhead desk={props.desk} isRecording={take !== null} />
        </View>
      </View>
      <CountIn id={props.desk.id} />
    </View>
  );
}

export function CountIn({ id }: { id: string }): ReactElement | null {
  const count = useTake(id)?.count;
  if (!count) return null;
  return (
    <View style={[styles.over, styles.countIn]}>
      <Text
        mono
        color="pad"
        role="timer"
        aria-live="assertive"
        allowFontScaling={false}
        style={styles.count}
      >
        {count}
      </Text>
    </View>
  );
}

function Playhead({
  desk,
  isRecording,
}: {
  desk: Desk;
  isRecording: boolean;
}): ReactElement | null {
  const playhead = usePlayhead(desk);
  const view = useAtomValue(desk.view);
  const [translateX] = useState(() => new PlainAnimated.Value(0, NATIVE_DRIVER));
  useLayoutEffect(() => {
    if (!view) return;
    const move = (): void => translateX.setValue(xOf(view, playhead.read().atMs));
    move();
    return playhead.follow(move);
  }, [playhead, translateX, view]);

  useEffect(() => {
    let last: ReturnType<typeof playhead.read> = { atMs: playhead.read().atMs };
    desk.reveal(last.atMs);
    return playhead.follow(() => {
      const [now, shown] = [playhead.read(), get(desk.view)];
      // Someone who has looked away from a running playhead is left to look.
      const isWatched = !last.isPlaying || (shown && isInView(shown, last.atMs));
      if (isWatched && !isEqual(now, last)) desk.reveal(now.atMs);
      last = now;
    });
  }, [desk, playhead]);

  return (
    view && (
      <PlainAnimated.View
        style={{
          height: '100%',
          width: 0,
          alignItems: 'center',
          transform: [{ translateX }],
        }}
      >
        <View style={styles.head(isRecording)} />
        <View style={styles.line(isRecording)} />
      </PlainAnimated.View>
    )
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  board: { flex: 1, backgroundColor: colors.mask, userSelect: 'none' },
  fixed: { borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.maskRule },
  over: { position: 'absolute', inset: 0, flexDirection: 'row', pointerEvents: 'none' },
  countIn: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  count: { fontSize: 72, fontWeight: '700' },
  head: (isRecording: boolean) => ({
    width: 14,
    height: 14,
    marginTop: 4,
    borderRadius: 7,
    backgroundColor: isRecording ? colors.ledFault : colors.silk,
  }),
  line: (isRecording: boolean) => ({
    flex: 1,
    width: 2,
    backgroundColor: isRecording ? colors.ledFault : colors.silk,
  }),
}));
