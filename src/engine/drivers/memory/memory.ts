import type { Move } from '../../../model/commands/command';
import type { PowerUp } from '../../../model/boards/storedSteps';

interface StoreOrder {
  steps: readonly Move[];
  /** Where the board does not pick the place itself. */
  firstPose: number;
  powerUp: PowerUp;
}

export interface Stored {
  /** The command that plays it once. */
  playLine: string;
  /** The best check that the board's firmware allowed. */
  check: 'read back' | 'counted' | 'acknowledged';
}

/** The board, with nothing else being written to it. Each call throws once the work is called off. */
export interface Conversation {
  /** Gives the replies up to the one that matches, or null if none does. Long ones say their length. */
  ask(line: string, last: RegExp, answerLength?: number): Promise<string[] | null>;
  /** Gives the match, and throws that the board did not do `what` if there is none. */
  demand(line: string, last: RegExp, what: string): Promise<RegExpExecArray>;
  report(phase: 'writing' | 'checking', doneCount: number): void;
}

/** How a board is made to keep a sequence. Both throw a reason for the user. */
export interface Memory {
  store(order: StoreOrder, board: Conversation): Promise<Stored>;
  clearPowerUp(board: Conversation): Promise<unknown>;
}

export const misstored = (index: number): Error =>
  new Error(
    `step ${index + 1} did not read back as it was written. Do not play it: store it again`,
  );
