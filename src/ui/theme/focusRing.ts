import type { Theme } from './themes';

/** In two tones, so that one of them shows on any ground: the bar, Stop or a chosen segment. */
export const focusRing = ({ colors }: Theme): object => ({
  outline: `2px solid ${colors.ink}`,
  outlineOffset: -2,
  boxShadow: `inset 0 0 0 4px ${colors.surface}`,
});
