import AudioLines from 'lucide-react-native/icons/audio-lines';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { View as NativeView } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ok } from '../../support/result';
import { FingerArea, Icon, Text, Touchable, type Point } from '../../ui';
import { get, set, type DeskProps } from '../timeline/desk';
import { LaneFrame } from '../timeline/LaneFrame';
import { fitted, snappedAt } from '../timeline/views';
import { useTopicFor, useUndoable } from '../useApi';
import { JawDialog } from './JawDialog';
import { SoundDialog, type ShownSound } from './SoundDialog';
import { useAddSound } from './useAddSound';
import { WaveformDrawing } from './WaveformDrawing';

interface SoundProps extends DeskProps {
  /** A take is under way, which a scrub or another sound would end. */
  disabled: boolean;
}

/** A finger on the waveform scrubs, as on the ruler above it. */
export function SoundLane(props: SoundProps): ReactElement {
  const { desk, opened, disabled } = props;
  const sound = useTopicFor('sounds.of', desk.id);
  const lastSound = useRef(sound);
  useEffect(() => {
    if (sound && lastSound.current !== undefined && lastSound.current?.id !== sound.id)
      set(
        desk.view,
        (now) => now && fitted(Math.max(opened.durationMs, sound.durationMs), now.widthDp),
      );
    lastSound.current = sound;
  }, [desk, opened, sound]);

  function scrub({ x }: Point): void {
    const now = get(desk.view);
    if (now && !disabled) void desk.scrub(snappedAt(now, Math.min(x, now.widthDp)));
  }

  return (
    <LaneFrame head={sound !== undefined && <SoundHead {...props} sound={sound} />}>
      <FingerArea onTake={scrub} onMove={scrub}>
        <NativeView collapsable={false} style={styles.wave}>
          {sound && <WaveformDrawing key={sound.id} desk={desk} />}
        </NativeView>
      </FingerArea>
    </LaneFrame>
  );
}

const SoundHead = memo(function SoundHead(props: SoundProps & { sound: ShownSound | null }) {
  const { desk, opened, sound, disabled } = props;
  const showUndoable = useUndoable();
  const [open, setOpen] = useState<'sound' | 'jaw' | null>(null);
  const close = (): void => setOpen(null);
  const { isReading, add } = useAddSound(desk.id, (undo) =>
    sound ? showUndoable(ok(undo), `Replaced "${sound.name}"`) : setOpen('sound'),
  );
  const word = sound ? 'Sound' : 'Add sound';
  const label = isReading ? 'Reading…' : word;

  return (
    <>
      <Touchable
        aria-label={label}
        disabled={disabled || isReading}
        onPress={sound ? () => setOpen('sound') : add}
        style={styles.head}
      >
        <Icon icon={sound ? AudioLines : Plus} size={14} color="silkMuted" />
        <Text
          variant="note"
          color="silk"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={styles.word}
        >
          {label}
        </Text>
      </Touchable>
      {sound && open === 'sound' && (
        <SoundDialog
          sequenceId={desk.id}
          sound={sound}
          onReplace={add}
          onJaw={() => setOpen('jaw')}
          onClose={close}
        />
      )}
      {sound && open === 'jaw' && <JawDialog {...{ desk, opened }} onClose={close} />}
    </>
  );
});

const styles = StyleSheet.create(({ space }) => ({
  head: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6, paddingLeft: space.sm },
  word: { flex: 1 },
  wave: { flex: 1, _web: { cursor: 'ew-resize' } },
}));
