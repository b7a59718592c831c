import type { Engine } from '../engine/createEngine';
import type { Guest } from '../engine/sharing/createSharing';
import { check } from '../support/check';
import { DONE, messageOf, ok, refuse, type Result } from '../support/result';
import { createCaller } from './caller';
import { createApi } from './createApi';
import type { Command, Topic } from './define';
import { createFeed, type Deliver } from './feed';

const MAX_FOLLOWED = 1000;

/** One client's way into the engine. It trusts nothing that it is given, and never throws. */
export interface Session {
  /** The answer comes after the state that the command changed. */
  call(name: string, args: unknown): Promise<Result<unknown>>;
  follow(key: string, name: string, argument: unknown): Result;
  unfollow(key: string): void;
  /** Lets go of all that the client holds. */
  release(): void;
  close(): void;
}

export function openSession(engine: Engine, deliver: Deliver, guest?: Guest): Session {
  const caller = createCaller(engine.library.robots.openId, guest);
  if (guest?.isScreen !== false) caller.onLeave(engine.screens.add(caller));
  const feed = createFeed(engine, deliver);
  const commands = new Map<string, Command>();
  const topics = new Map<string, Topic<unknown, unknown>>();
  for (const [area, members] of Object.entries(createApi(engine, caller))) {
    for (const [name, member] of Object.entries<Command | Topic<unknown, unknown>>(members)) {
      if ('run' in member) commands.set(`${area}.${name}`, member);
      else topics.set(`${area}.${name}`, member);
    }
  }

  function release(): void {
    engine.motion.release((input) => input === caller.input);
    engine.screens.noteSilent(caller);
  }

  async function run(name: string, given: unknown): Promise<Result<unknown>> {
    const command = commands.get(name);
    if (!command) return refuse('there is no such command');
    if (engine.atoms.get(engine.startupAtom).phase !== 'ready') return refuse('it has not started');
    const args = check(command.args, given);
    if (!args.ok) return args;
    try {
      const done = await engine.screens.onBehalfOf(caller, () => command.run(...args.value));
      return (done as Result | undefined) ?? DONE;
    } catch (error) {
      return refuse(messageOf(error));
    }
  }

  // So that a screen has something to draw at once.
  void engine.loaded.then(() =>
    deliver(
      [...topics]
        .filter(([, { argument }]) => argument === null)
        .map(([name, topic]) => [name, topic.open(null, engine.atoms).read()]),
    ),
  );

  return {
    call: (name, args) => feed.after(() => run(name, args)),
    follow(key, name, given) {
      const topic = topics.get(name);
      if (!topic) return refuse('there is no such state');
      if (feed.count() >= MAX_FOLLOWED) return refuse(`at most ${MAX_FOLLOWED} can be followed`);
      const argument = topic.argument ? check(topic.argument, given) : ok(null);
      if (argument.ok) feed.follow(key, topic.open(argument.value, engine.atoms));
      return argument.ok ? DONE : argument;
    },
    unfollow: feed.unfollow,
    release,
    close() {
      release();
      feed.close();
      caller.leave();
    },
  };
}
