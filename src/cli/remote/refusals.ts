export const ADVICE: Record<string, string> = {
  'ERR no device': 'Connect the board there first.',
  'ERR stopped': 'Someone pressed Stop there. Tap Resume in its Remote tab.',
  'ERR sender not approved': 'Tap Approve in its Remote tab, or start it with --allow.',
};

/** A refusal, with what to do where the reason alone does not say. */
export const explainRefusal = (name: string, answer: string): string =>
  `${name} answered "${printable(answer)}". ${ADVICE[answer] ?? ''}`.trimEnd();

/** A device may send anything, and none of it may drive the user's terminal. */
export const printable = (text: string): string =>
  text.replace(/[^\P{Cc}\t]/gu, (code) => `\\x${code.charCodeAt(0).toString(16).padStart(2, '0')}`);
