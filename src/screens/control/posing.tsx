import { memo, type ReactElement } from 'react';
import { steerableChannels } from '../../model/joints/wiring';
import { Column, Gradually, Row, Skippable, Text } from '../../ui';
import { ServoTools } from '../servos/ServoTools';
import { useWiring } from '../useApi';
import { listChannels } from '../wording';
import { CHANNEL_ROW_DP, ChannelRow } from './ChannelRow';
import { LiveSwitch, MoveButtons, MoveTime } from './MoveControls';
import { MAX_FONT_SCALE } from './TimeSlider';

const NOTE = { flexGrow: 1, flexShrink: 1, flexBasis: 112, paddingLeft: 4 };

/** Control's own sliders, so that posing and capturing need no trip between tabs. */
export const PosingSliders = memo(function PosingSliders({ note }: { note: string }) {
  const channels = steerableChannels(useWiring());
  return (
    <>
      <Skippable label="Skip the channels">
        <ServoTools />
        <Gradually rowDp={CHANNEL_ROW_DP}>
          {channels.map((channel) => (
            <ChannelRow key={channel.joint.channel} wired={channel} roomy={false} />
          ))}
        </Gradually>
      </Skippable>
      <Column padded gap="sm">
        <MoveTime />
        <MoveButtons />
        <Text variant="note">{note}</Text>
      </Column>
    </>
  );
});

/** The line above a Capture button. */
export const CaptureHint = ({ children }: { children: string }): ReactElement => (
  <Row wrap gap="xs">
    <Text variant="note" aria-live="polite" maxFontSizeMultiplier={MAX_FONT_SCALE} style={NOTE}>
      {children}
    </Text>
    <LiveSwitch />
  </Row>
);

export const CapturedChannels = ({ channels }: { channels: readonly number[] }): ReactElement => (
  <CaptureHint>
    {channels.length > 0
      ? `Captures ${listChannels(channels)}`
      : 'Move a slider or switch on a channel'}
  </CaptureHint>
);
