// Metro loads named imports only on first use, and the themes must come before any style.
import '../ui/theme/configure';
import { createElement, type ReactElement } from 'react';
import { serveGuests } from '../api/serveClient';
import { openSession } from '../api/session';
import { createClient } from '../client/createClient';
import { createEngine } from '../engine/createEngine';
import { createAndroidPorts, createAndroidScreenPorts } from '../platforms/android';
import { isInFront, onFrontChange } from '../platforms/android/appFront';
import { beforeCrash, LastErrorBoundary } from '../platforms/android/crashes';
import { App } from '../screens/App';

// At module level, since the engine runs on after a swipe away has unmounted the screens.
const engine = createEngine({ ports: createAndroidPorts(), hasOwnScreen: true });
serveGuests(engine);
beforeCrash(engine.clock, engine.shutDown);
void engine.start();

const client = createClient((deliver) => openSession(engine, deliver));
const ports = createAndroidScreenPorts();

onFrontChange(() => {
  // React Native draws nothing out of front, but queues every change, so a stream would fill memory.
  client.setPaused(!isInFront());
  // Android may end an app that has left the screen.
  if (!isInFront()) engine.saveBeforeLeaving();
});

export const Root = (): ReactElement =>
  createElement(LastErrorBoundary, null, createElement(App, { client, ports }));
