/** Later than the newest, so that the order survives a clock that stands still or is set back. */
export const nextCreatedAt = (
  oldestFirst: readonly { createdAt: number }[],
  wallMs: number,
): number => Math.max(wallMs, (oldestFirst.at(-1)?.createdAt ?? 0) + 1);
