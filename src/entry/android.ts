// Metro loads named imports only on first use, and the themes must come before any style.
import '../ui/theme/configure';
import { createStore } from 'jotai/vanilla';
import { createElement, type ReactElement } from 'react';
import { createCore } from '../core/createCore';
import { createAndroidPorts } from '../platforms/android';
import { isInFront, onFrontChange } from '../platforms/android/appFront';
import { createScreenStore } from '../platforms/android/screenStore';
import { App } from '../screens/App';

// At module level, since the core runs on after a swipe away has unmounted the screens.
const core = createCore({ ports: createAndroidPorts(), store: createStore() });
void core.start();

// Android may end an app that has left the screen.
onFrontChange(() => {
  if (!isInFront()) core.saveBeforeLeaving();
});

const coreForScreens = { ...core, store: createScreenStore(core.store) };

export const Root = (): ReactElement => createElement(App, { core: coreForScreens });
