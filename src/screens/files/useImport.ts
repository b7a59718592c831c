import { useEffect, useState } from 'react';
import type { ImportChoice, ImportPreview } from '../../api/files';
import type { Range } from '../../support/check';
import { attempt, valueOf } from '../../support/result';
import { useApi } from '../useApi';
import { useScreenPorts } from '../useScreenPorts';

const FIRST_CHOICE: ImportChoice = { unit: null, withSetup: true };

interface ImportState {
  choice: ImportChoice;
  fileName?: string;
  format?: string;
  /** The range of the positions, for a file that names no unit. */
  positions?: Range | null;
  preview?: ImportPreview | null;
  error?: string;
  busy: boolean;
}

/** Each says whether it went well. */
export interface ImportFlow extends ImportState {
  pick(): Promise<boolean>;
  choose(change: Partial<ImportChoice>): Promise<boolean>;
  confirm(): Promise<boolean>;
}

export function useImport(): ImportFlow {
  const api = useApi();
  const { files } = useScreenPorts();
  const [state, setState] = useState<ImportState>({ choice: FIRST_CHOICE, busy: false });
  const update = (change: Partial<ImportState>): void => setState((now) => ({ ...now, ...change }));
  useEffect(() => () => void api.files.close(), [api]);

  async function work(task: () => Promise<unknown>): Promise<boolean> {
    update({ busy: true, error: undefined });
    const outcome = await attempt(task());
    update({ busy: false, error: outcome.ok ? undefined : outcome.reason });
    return outcome.ok;
  }

  async function show(choice: ImportChoice): Promise<void> {
    update(choice.unit === state.choice.unit ? { choice } : { choice, preview: null });
    update(valueOf(await api.files.preview(choice)));
  }

  async function pick(): Promise<void> {
    const file = await files.pick();
    if (!file) return;
    setState({ choice: FIRST_CHOICE, fileName: file.name, busy: true });
    const number = valueOf(await api.files.open(file.name, file.sizeBytes ?? 0));
    for (let piece; (piece = await file.nextPiece()).length > 0;) {
      valueOf(await api.files.addPiece(number, piece));
    }
    await show(FIRST_CHOICE);
  }

  return {
    ...state,
    pick: () => work(pick),
    choose: (change) => work(() => show({ ...state.choice, ...change })),
    confirm: () => work(() => api.files.import(state.choice).then(valueOf)),
  };
}
