import { ALL_CHANNELS, type ChannelMask } from './channelMask';

/** A loop's or sequence's hold on its channels. */
export interface Claim {
  mask: ChannelMask;
  /** Another command took one of the channels, or everything stopped. */
  onEnded(cause: 'taken' | 'halted'): void;
}

export interface Claims {
  add(claim: Claim): void;
  release(claim: Claim): void;
  /** Ends every claim on these channels but `keep`. */
  end(mask?: ChannelMask, keep?: Claim): void;
}

export function createClaims(): Claims {
  const claims = new Set<Claim>();

  function end(mask?: ChannelMask, keep?: Claim): void {
    claims.forEach((claim) => {
      if (claim === keep || !(claim.mask & (mask ?? ALL_CHANNELS))) return;
      claims.delete(claim);
      claim.onEnded(mask === undefined ? 'halted' : 'taken');
    });
  }

  return {
    add(claim) {
      end(claim.mask, claim);
      claims.add(claim);
    },
    release: (claim) => void claims.delete(claim),
    end,
  };
}
