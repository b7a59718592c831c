// Metro loads named imports only on first use, and the themes must come before any style.
import '../ui/theme/configure';
import { createStore } from 'jotai/vanilla';
import { createElement, type ReactElement } from 'react';
import { openSession } from '../api/session';
import { createClient } from '../client/createClient';
import { createEngine } from '../engine/createEngine';
import { createAndroidPorts } from '../platforms/android';
import { isInFront, onFrontChange } from '../platforms/android/appFront';
import { createScreenStore } from '../platforms/android/screenStore';
import { App } from '../screens/App';

// At module level, since the engine runs on after a swipe away has unmounted the screens.
const engine = createEngine({ ports: createAndroidPorts(), atoms: createStore() });
void engine.start();

const client = createClient((deliver) => openSession(engine, deliver));

onFrontChange(() => {
  // React Native draws nothing out of front, but queues every change, so a stream would fill memory.
  client.setPaused(!isInFront());
  // Android may end an app that has left the screen.
  if (!isInFront()) engine.saveBeforeLeaving();
});

const engineForScreens = { ...engine, atoms: createScreenStore(engine.atoms) };

export const Root = (): ReactElement =>
  createElement(App, { engine: engineForScreens, client, ports: engine.ports });
