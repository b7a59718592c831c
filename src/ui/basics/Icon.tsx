import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import type { ColorName } from '../theme/themes';
import { useTheme } from '../theme/useTheme';

/** Import each by its own path, `lucide-react-native/icons/play`: Metro shakes no trees. */
export type Glyph = LucideIcon;

interface IconProps {
  icon: Glyph;
  color?: ColorName;
  size?: number;
  filled?: boolean;
}

/** Decoration only: the name belongs to the control around it. */
export const Icon = memo(function Icon({ icon: Drawing, color = 'ink', size, filled }: IconProps) {
  const ink = useTheme().colors[color];
  return (
    <Drawing aria-hidden color={ink} fill={filled ? ink : 'none'} size={size ?? 20} style={RIGID} />
  );
});

const RIGID = { flexShrink: 0 };
