// Vite serves the screens and swaps them as they change. The engine runs behind it, as the `app`
// command, and starts again whenever its code changes. Arguments go to that command.
import { context, stop as stopWatching } from 'esbuild';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Plugin, ProxyOptions } from 'vite';
import { onShutdown } from '../src/cli/onShutdown';
import { RECORDINGS_PATH, SOCKET_PATH } from '../src/client/protocol';
import { isOwnRequest } from '../src/host/isOwnRequest';
import { prepareCliBuild } from './cliBuild';

const ENGINE_FOLDER = 'build/dev/engine';
const FLAGS = ['--serial', 'virtual', '--data', 'build/dev/data', '--listen', '127.0.0.1'];

/** `url` is undefined if it ended before it listened. */
async function startEngine(httpPort: string) {
  const flags = [...FLAGS, ...process.argv.slice(2), '--no-open', '--http-port', httpPort];
  const args = ['--enable-source-maps', `${ENGINE_FOLDER}/cli.js`, 'app', ...flags];
  const child = spawn(process.execPath, args, { stdio: ['ignore', 'pipe', 'inherit'] });
  const ended = once(child, 'exit');
  const { value: url } = await createInterface(child.stdout)[Symbol.asyncIterator]().next();
  child.stdout.pipe(process.stdout);
  return { url, stop: () => (child.kill(), ended) };
}

/** The engine sees only the proxy, so its guard has to stand here too. */
const guard: Plugin = {
  name: 'own-requests-only',
  configureServer({ middlewares }) {
    middlewares.use((request, response, next) =>
      isOwnRequest(request) ? next() : response.writeHead(403).end(),
    );
  },
};

async function serveScreens(engineUrl: string) {
  const toEngine: ProxyOptions = {
    target: new URL(engineUrl).origin,
    changeOrigin: true,
    rewriteWsOrigin: true,
    // A WebSocket passes no middleware.
    bypass: (request) => (isOwnRequest(request) ? undefined : false),
  };
  const proxy = { [`^${SOCKET_PATH}$`]: { ...toEngine, ws: true }, [RECORDINGS_PATH]: toEngine };
  const { createServer } = await import('vite');
  const screens = await createServer({
    clearScreen: false,
    plugins: [guard],
    server: { host: '127.0.0.1', open: true, proxy },
  });
  await screens.listen();
  console.log(screens.resolvedUrls.local[0]);
  return screens;
}

async function main() {
  let engine, screens;
  let httpPort = '0';

  async function restart() {
    await engine?.stop();
    engine = await startEngine(httpPort);
    if (!engine.url) return console.error('The engine did not start. Waiting for a change.');
    httpPort = new URL(engine.url).port;
    if (!screens) return void (screens = await serveScreens(engine.url));
    console.log('The engine has started again.');
    screens.ws.send({ type: 'full-reload' });
  }

  onShutdown(async () => engine?.stop());
  // A watching esbuild outlives its parent.
  process.on('exit', stopWatching);
  const builder = await context({
    ...prepareCliBuild(ENGINE_FOLDER, {
      name: 'restart',
      setup: (build) => build.onEnd(({ errors }) => (errors.length > 0 ? null : restart())),
    }),
    sourcemap: true,
  });
  await builder.watch();
}

void main();
