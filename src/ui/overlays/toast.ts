import { atom, getDefaultStore } from 'jotai';
import { asSentence } from '../basics/asSentence';
import type { Action } from '../layout/Banner';

export interface Toast {
  message: string;
  isError: boolean;
  action?: Action;
}

const NOTICE_MS = 4000;
const ACTION_OR_ERROR_MS = 10_000;

export const toastAtom = atom<Toast | null>(null);

let timer: ReturnType<typeof setTimeout> | undefined;

export function dismissToast(): void {
  clearTimeout(timer);
  getDefaultStore().set(toastAtom, null);
}

function show(toast: Toast): void {
  clearTimeout(timer);
  getDefaultStore().set(toastAtom, toast);
  timer = setTimeout(dismissToast, toast.action || toast.isError ? ACTION_OR_ERROR_MS : NOTICE_MS);
}

/** Replaces the toast that is showing. The action is usually Undo. */
export function showToast(message: string, action?: Action): void {
  show({ message, action, isError: false });
}

export function showError(message: string, action?: Action): void {
  show({ message: asSentence(message), action, isError: true });
}

/** Shows the reason of a refusal, and says whether all was well. */
export function report(result: { ok: true } | { ok: false; reason: string }): boolean {
  if (!result.ok) showError(result.reason);
  return result.ok;
}
