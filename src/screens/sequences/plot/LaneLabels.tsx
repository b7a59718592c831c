import { memo } from 'react';
import type { Wiring } from '../../../model/wiring';
import { PlainText, PlainView, useTheme } from '../../../ui';

const COLUMN = { maxWidth: 76 };

interface LaneLabelsProps {
  wiring: Wiring;
  channels: readonly number[];
  laneDp: number;
}

export const LaneLabels = memo(function LaneLabels({ wiring, channels, laneDp }: LaneLabelsProps) {
  const { colors, fonts } = useTheme();
  const label = {
    height: laneDp,
    lineHeight: laneDp,
    fontSize: laneDp < 16 ? 10 : 12,
    fontFamily: fonts.sans,
    color: colors.muted,
    textAlign: 'right',
  } as const;
  return (
    <PlainView style={COLUMN}>
      {channels.map((channel) => (
        <PlainText key={channel} numberOfLines={1} allowFontScaling={false} style={label}>
          {wiring.channels.get(channel)?.joint.name || channel}
        </PlainText>
      ))}
    </PlainView>
  );
});
