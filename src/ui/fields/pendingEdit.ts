// A browser blurs a field when a button is pressed; Android does not. Controls call
// `commitPendingEdit` first, so that on both they act on the number that was just typed.
let pending: (() => boolean) | null = null;

export function setPendingEdit(commit: () => boolean): void {
  pending = commit;
}

/** False if a field held a number that could not be taken as typed. */
export function commitPendingEdit(): boolean {
  const commit = pending;
  pending = null;
  return commit?.() ?? true;
}
