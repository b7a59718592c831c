import { version } from 'react-native-nitro-modules/package.json';
import { WINDOW } from './fabric';

/** Its C++ half, reduced to light styles and the list of views that it holds raw pointers to. */
export function createUnistyles() {
  const linkedTags = new Set<number>();
  const runtime = { fontScale: 1, screen: WINDOW };
  let theme;

  const objects = {
    UnistylesRuntime: { createHybridStatusBar: () => ({}), createHybridNavigationBar: () => ({}) },
    UnistylesStyleSheet: {
      init() {},
      configure: ({ themes }) => (theme = themes.light),
      create: (sheet) => (typeof sheet === 'function' ? sheet(theme, runtime) : sheet),
    },
    UnistylesShadowRegistry: {
      link: ({ tag }) => linkedTags.add(tag),
      unlink: ({ tag }) => linkedTags.delete(tag),
      suspend() {},
      getScopedTheme() {},
      setScopedTheme() {},
    },
  };
  return { linkedTags, nitro: { version, createHybridObject: (name) => objects[name] } };
}
