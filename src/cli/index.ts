#!/usr/bin/env node
import { Command } from 'commander';
import { description, version } from '../../package.json';
import { messageOf } from '../support/result';

/** Each module's default export is its command. A run loads only the one that it names. */
const COMMANDS: Record<string, { summary: string; load(): Promise<{ default: Command }> }> = {
  app: { summary: 'open the app in a browser on this computer', load: () => import('./app') },
  convert: {
    summary: 'print a sequence file as plain command lines, an Arduino sketch or a rig file',
    load: () => import('./convert'),
  },
  bridge: {
    summary: 'pass UDP commands to the board and its replies back, with no screens',
    load: () => import('./bridge'),
  },
  find: {
    summary: 'list the robots nearby whose UDP server or sharing is on',
    load: () => import('./find'),
  },
  send: {
    summary: 'send lines to a device over UDP, and print what comes back',
    load: () => import('./send'),
  },
  listen: {
    summary: "print the board's replies as a device forwards them, until Ctrl-C",
    load: () => import('./listen'),
  },
  play: { summary: 'play a sequence file on a device over UDP', load: () => import('./play') },
  paired: {
    summary: 'list the computers that may connect to this one, or revoke one',
    load: () => import('./paired'),
  },
  ports: {
    summary: "list this computer's USB serial ports, for --serial",
    load: () => import('./ports'),
  },
};
const OWN_FLAGS = ['-h', '--help', '-V', '--version'];

const program = new Command('servo-terminal')
  .description(description)
  .version(version)
  .showHelpAfterError('Add --help for usage.');

async function main(): Promise<void> {
  const [, , first = '-', second] = process.argv;
  // A mistyped command must get a suggestion, and not count as an argument of `app`.
  const isDefault = first.startsWith('-') && !OWN_FLAGS.includes(first);
  const named = isDefault ? 'app' : first === 'help' ? second : first;
  for (const [name, { summary, load }] of Object.entries(COMMANDS)) {
    const command = name === named ? (await load()).default : new Command(name);
    command.description(summary).copyInheritedSettings(program);
    program.addCommand(command, { isDefault: isDefault && name === named });
  }
  await program.parseAsync();
}

// A command reports a failure by throwing an error whose message says what to do.
main().catch((error: unknown) => {
  console.error(`error: ${messageOf(error)}`);
  process.exit(1);
});
