import { setTimeout as sleep } from 'node:timers/promises';
import { takeTurns } from './turns';

test('work waits for the work before it, and goes on after that has failed', async () => {
  const inTurn = takeTurns();
  const done = [];
  const slow = inTurn(async () => {
    done.push(await sleep(5, 'slow'));
    throw new Error('it failed');
  });
  const quick = inTurn(() => done.push('quick'));
  await expect(slow).rejects.toThrow('it failed');
  expect(await quick).toBe(2);
  expect(done).toEqual(['slow', 'quick']);
});
