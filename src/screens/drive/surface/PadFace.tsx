import { memo } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../../ui';

const TICKS = Array.from({ length: 36 }, (_, index) => {
  const [x, y] = [Math.cos((index * Math.PI) / 18), Math.sin((index * Math.PI) / 18)];
  const at = (radius: number): string => `${(radius * x).toFixed(1)} ${(radius * y).toFixed(1)}`;
  return index % 9 === 0 ? '' : `M${at(82)}L${at(87)}`;
}).join('');

const ACROSS = { line: 'M-70 0H70', arrows: 'M-78 -7l-7 7 7 7M78 -7l7 7 -7 7' };
const UPRIGHT = { line: 'M0 -70V70', arrows: 'M-7 -78l7 -7 7 7M-7 78l7 7 7 -7' };
const BEHIND = { position: 'absolute', pointerEvents: 'none' } as const;

interface PadFaceProps {
  sizeDp: number;
  goesAcross: boolean;
  goesUp: boolean;
}

/** A disc of solder mask, with arrows the ways that do something. */
export const PadFace = memo(function PadFace({ sizeDp, goesAcross, goesUp }: PadFaceProps) {
  const { colors } = useTheme();
  const axes = [...(goesAcross ? [ACROSS] : []), ...(goesUp ? [UPRIGHT] : [])];
  const isBound = axes.length > 0;
  const faint = {
    stroke: isBound ? colors.silkMuted : colors.outline,
    fill: 'none',
    opacity: 0.45,
  };
  return (
    <Svg aria-hidden width={sizeDp} height={sizeDp} viewBox="-100 -100 200 200" style={BEHIND}>
      <Circle
        r={93}
        fill={isBound ? colors.mask : 'none'}
        stroke={isBound ? colors.outline : colors.rule}
      />
      <Circle r={46} strokeDasharray="2 4" {...faint} />
      <Path d={TICKS + axes.map(({ line }) => line).join('')} {...faint} />
      {axes.map(({ arrows }) => (
        <Path
          key={arrows}
          d={arrows}
          fill="none"
          stroke={colors.silk}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
});
