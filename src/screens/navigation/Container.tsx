import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { endDrags, useTheme } from '../../ui';

const KEEP_PAGE_TITLE = { enabled: false };

export function Container({ children }: { children: ReactNode }): ReactElement {
  const { isDark, colors } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.ground },
    }),
    [isDark, colors.ground],
  );
  // A slider that has gone out of sight must move nothing.
  return (
    <NavigationContainer theme={theme} documentTitle={KEEP_PAGE_TITLE} onStateChange={endDrags}>
      {children}
    </NavigationContainer>
  );
}
