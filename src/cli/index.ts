#!/usr/bin/env node
import { Command } from 'commander';
import { description, version } from '../../package.json';
import { messageOf } from '../support/result';

/** Each module's default export is its command. A run loads only the one that it names. */
const COMMANDS: Record<string, () => Promise<{ default: Command }>> = {
  app: () => import('./app'),
  convert: () => import('./convert'),
  bridge: () => import('./bridge'),
  find: () => import('./find'),
  send: () => import('./send'),
  listen: () => import('./listen'),
  play: () => import('./play'),
  paired: () => import('./paired'),
  ports: () => import('./ports'),
};

const program = new Command('servo-terminal')
  .description(description)
  .version(version)
  .showHelpAfterError('Add --help for usage.');

async function main(): Promise<void> {
  const [, , first = '-'] = process.argv;
  const all = Object.entries(COMMANDS);
  const named = all.filter(([name]) => name === first);
  for (const [name, load] of named.length > 0 ? named : all) {
    const { default: command } = await load();
    // A mistyped command must get a suggestion, and not count as an argument of `app`.
    const isDefault = name === 'app' && first.startsWith('-');
    program.addCommand(command.copyInheritedSettings(program), { isDefault });
  }
  await program.parseAsync();
}

// A command reports a failure by throwing an error whose message says what to do.
main().catch((error: unknown) => {
  console.error(`error: ${messageOf(error)}`);
  process.exit(1);
});
