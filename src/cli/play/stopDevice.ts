import { askToStop, isRefusal, type Link } from '../remote/link';
import { explainRefusal } from '../remote/refusals';

/** Sends Stop until it is answered, and says how that went. Returns whether the board was told. */
export async function stopDevice(link: Link, { forEver }: { forEver: boolean }): Promise<boolean> {
  let answer = await askToStop(link).catch(() => null);
  if (answer === null && forEver) {
    console.error(`No answer from ${link.name} yet. Still sending Stop; Ctrl-C gives up.`);
    process.once('SIGINT', () => {
      console.error('Gave up. The servos may still be moving.');
      process.exit(1);
    });
    answer = await askToStop(link, { timeoutMs: Infinity });
  }
  if (answer !== null && !isRefusal(answer)) {
    console.error('Stopped.');
    return true;
  }
  const cause = answer === null ? 'Stop got no answer.' : explainRefusal(link.name, answer);
  console.error(`${cause} The servos may still be moving.`);
  return false;
}
