// A browser blurs a field when a button is pressed; Android does not. Controls call
// `commitPendingEdit` first, so that on both they act on the number that was just typed.

/** Whether a number was taken as typed. A promise while the answer is on its way. */
export type Verdict = boolean | Promise<boolean>;

let pending: (() => Verdict) | null = null;

export function setPendingEdit(commit: () => Verdict): void {
  pending = commit;
}

export function commitPendingEdit(): Verdict | undefined {
  const commit = pending;
  pending = null;
  return commit?.();
}
