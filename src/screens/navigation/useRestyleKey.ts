import { useState } from 'react';
import { Platform } from 'react-native';
import { useBreakpoint, useTheme } from '../../ui';

/** On Android, unistyles restyles no hidden view. A tab that missed a change is remade as it wakes. */
export function useRestyleKey(isAwake: boolean): number {
  const look = `${useTheme().isDark} ${useBreakpoint()}`;
  const [seen, setSeen] = useState({ look, isStale: false, key: 0 });
  if (Platform.OS === 'web') return 0;
  if (look !== seen.look) setSeen({ ...seen, look, isStale: seen.isStale || !isAwake });
  else if (isAwake && seen.isStale) setSeen({ look, isStale: false, key: seen.key + 1 });
  return seen.key;
}
