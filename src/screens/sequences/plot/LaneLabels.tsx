import { memo } from 'react';
import type { Rig } from '../../../core/channels/rig';
import { PlainText, PlainView, useTheme } from '../../../ui';

const COLUMN = { maxWidth: 76 };

interface LaneLabelsProps {
  rig: Rig;
  channels: readonly number[];
  laneDp: number;
}

export const LaneLabels = memo(function LaneLabels({ rig, channels, laneDp }: LaneLabelsProps) {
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
          {rig.channels.get(channel)?.setup.name || channel}
        </PlainText>
      ))}
    </PlainView>
  );
});
