import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { LIVE_TIME_RANGE_MS } from '../../model/poses/pose';
import { clamp } from '../../support/range';
import { Button, Checkbox, Dialog, Icon, Text, Touchable } from '../../ui';
import { useApi, useTopic, useWiring } from '../useApi';
import { MAX_FONT_SCALE, TimeSlider } from './TimeSlider';

const KEY_NAME = 'Time of each slider move';

/** Beside the Live switch. It shows a number only when Live has a time of its own. */
export function LiveTime(): ReactElement {
  const ownMs = useTopic('control.moves', ({ liveTimeMs }) => liveTimeMs);
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <Touchable
        aria-label={ownMs === null ? KEY_NAME : `${KEY_NAME}, ${ownMs} ms`}
        onPress={() => setOpen(true)}
        style={styles.key}
      >
        <Icon icon={Timer} color={ownMs === null ? 'muted' : 'trace'} />
        {ownMs !== null && (
          <Text variant="note" mono color="ink" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {ownMs}
          </Text>
        )}
      </Touchable>
      <Dialog
        visible={isOpen}
        title="Live time"
        onClose={close}
        actions={<Button variant="primary" label="Done" onPress={close} />}
      >
        <Choices />
      </Dialog>
    </>
  );
}

function Choices(): ReactElement {
  const { setLiveTimeMs } = useApi().control;
  const { timeMs, liveTimeMs } = useTopic('control.moves');
  const leastMs = Math.max(LIVE_TIME_RANGE_MS.min, useWiring().profile.timeRangeMs.min);
  const rangeMs = { ...LIVE_TIME_RANGE_MS, min: leastMs };
  return (
    <>
      <Text color="muted">
        With a short time a servo keeps up with your finger, while Send all and new steps keep the
        gentler Move time.
      </Text>
      <TimeSlider
        label="Live time"
        rangeMs={rangeMs}
        timeMs={clamp(liveTimeMs ?? timeMs, rangeMs)}
        onChange={setLiveTimeMs}
      />
      <Checkbox
        label="Same as Move time"
        value={liveTimeMs === null}
        onChange={(isSame) => setLiveTimeMs(isSame ? null : timeMs)}
      />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  key: { alignItems: 'center', justifyContent: 'center', borderRadius: theme.radius },
}));
