// A browser blurs a field when a button is pressed; Android does not. Controls call
// `commitPendingEdit` first, so that on both they act on the number that was just typed.
let pending: (() => void) | null = null;

export function setPendingEdit(commit: () => void): void {
  pending = commit;
}

export function commitPendingEdit(): void {
  const commit = pending;
  pending = null;
  commit?.();
}
