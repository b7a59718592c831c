export interface Refusal {
  ok: false;
  /** Names the cause, in words for the user. */
  reason: string;
}

export type Result<Value = void> = { ok: true; value: Value } | Refusal;

export const DONE: Result = { ok: true, value: undefined };

export const ok = <Value>(value: Value): Result<Value> => ({ ok: true, value });

export const refuse = (reason: string): Refusal => ({ ok: false, reason });

/** For a port's calls, whose rejections carry a message for the user. */
export const attempt = <Value>(work: Promise<Value>): Promise<Result<Value>> =>
  work.then(ok, (error) => refuse(messageOf(error)));

/** For a run of calls inside `attempt`, which turns the error back into a refusal. */
export function valueOf<Value>(result: Result<Value>): Value {
  if (!result.ok) throw new Error(result.reason);
  return result.value;
}

/** The words for the user that a port's rejection carries. */
export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);
