import { valueOf } from '../../support/result';
import { byteTimeMs } from '../connection/lineSettings';
import type { Context } from '../context';
import type { Reply } from '../drivers/driver';
import type { Input } from '../motion/inputs';

/** Erasing a flash sector alone can take half a second. */
const PATIENCE_MS = 2000;

/** Questions and answers with the board, one at a time. */
export function openConversation({ clock, library, motion }: Context, input: Input) {
  let endReason: string | null = null;
  let giveUp: (() => void) | undefined;

  function throwIfEnded(): void {
    if (endReason !== null) throw new Error(endReason);
  }

  const listen = (last: RegExp, untilMs: number): Promise<string[] | null> =>
    new Promise((resolve) => {
      const heard: string[] = [];
      const cancelTimer = clock.at(untilMs, (giveUp = () => finish(null)));
      motion.events.on('reply', hear);

      function hear({ text }: Reply): void {
        heard.push(text);
        if (last.test(text)) finish(heard);
      }

      function finish(replies: string[] | null): void {
        giveUp = undefined;
        cancelTimer();
        motion.events.off('reply', hear);
        resolve(replies);
      }
    });

  async function ask(line: string, last: RegExp, answerLength = 0): Promise<string[] | null> {
    throwIfEnded();
    valueOf(motion.line(line, input));
    const wireMs = (line.length + answerLength) * byteTimeMs(library.settings.get());
    const replies = await listen(last, clock.nowMs() + 2 * wireMs + PATIENCE_MS);
    throwIfEnded();
    return replies;
  }

  return {
    ask,
    async demand(line: string, last: RegExp, what: string): Promise<RegExpExecArray> {
      const match = last.exec((await ask(line, last))?.pop() ?? '');
      if (!match) throw new Error(`the board did not ${what}`);
      return match;
    },
    end(reason: string): void {
      endReason ??= reason;
      giveUp?.();
    },
  };
}
