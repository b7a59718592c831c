import { latin1toString } from '@exodus/bytes/single-byte.js';
import type { Pace } from '../../model/terminal/pace';
import { encodeText } from '../../support/text';
import type { Context } from '../context';

/** Listens for what the pace says must come before the next line. */
export interface Answers {
  /** Forgets all that has been heard. */
  expect(pace: Pace): void;
  hasCome(): boolean;
}

export function watchAnswers({ connection, motion }: Context): Answers {
  let awaited: Pace['waitFor'] = 'nothing';
  let prompt = '';
  let heard = '';

  motion.events.on('answered', () => {
    if (awaited === 'reply') awaited = 'nothing';
  });
  connection.events.on('data', (bytes) => {
    if (awaited !== 'prompt') return;
    heard = heard.slice(-prompt.length) + latin1toString(bytes);
    if (heard.includes(prompt)) awaited = 'nothing';
  });

  return {
    hasCome: () => awaited === 'nothing',
    expect(pace) {
      awaited = pace.waitFor;
      prompt = latin1toString(encodeText(pace.prompt));
      heard = '';
    },
  };
}
