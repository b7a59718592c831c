import { Command } from 'commander';
import { readPairings } from '../engine/sharing/pairings';
import { pairingsFile } from '../platforms/node/sharing';
import { printable } from './remote/refusals';
import { dataOption } from './runOptions';

async function runPaired({ data, revoke }: { data: string; revoke?: string }): Promise<void> {
  const file = pairingsFile(data);
  const all = await readPairings(file);
  const kept = all.filter(({ name }) => name !== revoke);
  if (revoke !== undefined) {
    if (kept.length === all.length) throw new Error(`No computer named "${revoke}" is paired.`);
    await file.write(JSON.stringify(kept));
    return console.log(`Revoked ${revoke}.`);
  }
  if (all.length === 0) console.error('No computer is paired with this one.');
  for (const { name, pairedAt } of all) {
    console.log(`${printable(name)}  paired on ${new Date(pairedAt).toDateString()}`);
  }
}

export default new Command('paired')
  .option('--revoke <name>', 'cut that computer off, until it is paired again')
  .addOption(dataOption())
  .action(runPaired);
