import type { Peer } from '../../ports/udp';

/** Moves that are samples of a gesture: when they outrun the wire, the newest target wins. */
export interface Stream {
  /** It has no way-points, so on a board that finishes each move first it is always thinned. */
  isSteered: boolean;
}

/** A source of motion. Whoever opens one notices its loss, and has the motion release it. */
export interface Input {
  /** It is lost when this one is. A run's parent is the input that started it. */
  parent?: Input;
  /** Where it commands from, if it comes over the network. */
  peer?: Peer;
  /** Without one, its moves are never thinned. Inputs may share a stream. */
  stream?: Stream;
  /** Another input has commanded a joint that this one owned. */
  onTaken?(channel: number): void;
}

/** What a person does on any screen, and the parent of the inputs that screens open. */
export const SCREENS: Input = {};

export const comesFrom = (input: Input | undefined, test: (one: Input) => boolean): boolean =>
  input !== undefined && (test(input) || comesFrom(input.parent, test));

/** Each joint's owner is the input that last commanded it. */
export type Owners = ReturnType<typeof createOwners>;

export function createOwners() {
  const owners = new Map<number, Input>();
  return {
    of: (channel: number): Input | undefined => owners.get(channel),
    take(input: Input, joints: readonly { channel: number }[]): void {
      const losses: [Input, number][] = [];
      for (const { channel } of joints) {
        const last = owners.get(channel);
        if (last === input) continue;
        owners.set(channel, input);
        if (last) losses.push([last, channel]);
      }
      // Only now, since a loser lets go of all that it still owns.
      for (const [loser, channel] of losses) loser.onTaken?.(channel);
    },
  };
}
