import { useEffect, useState } from 'react';
import type { ImportChoice, ImportPreview, Question } from '../../api/files';
import { attempt, valueOf, type Result } from '../../support/result';
import { useApi } from '../useApi';
import { useScreenPorts } from '../useScreenPorts';
import { uploadFile } from './uploadFile';

interface ImportState {
  choice: ImportChoice;
  fileName?: string;
  format?: string;
  questions?: Question[];
  preview?: ImportPreview | null;
  error?: string;
  busy: boolean;
}

export interface ImportFlow extends ImportState {
  pick(): Promise<Result>;
  pickConfig(): Promise<Result>;
  choose(change: ImportChoice): Promise<Result>;
  /** Gives the number of its undo. */
  confirm(): Promise<Result<number>>;
}

export function useImport(): ImportFlow {
  const api = useApi();
  const { files } = useScreenPorts();
  const [state, setState] = useState<ImportState>({ choice: {}, busy: false });
  const update = (change: Partial<ImportState>): void => setState((now) => ({ ...now, ...change }));
  useEffect(() => () => void api.files.close(), [api]);

  async function work<Value>(task: () => Promise<Value>): Promise<Result<Value>> {
    update({ busy: true, error: undefined });
    const outcome = await attempt(task());
    update({ busy: false, error: outcome.ok ? undefined : outcome.reason });
    return outcome;
  }

  async function show(choice: ImportChoice): Promise<void> {
    update({ choice });
    const shown = await api.files.preview(choice);
    if (!shown.ok) update({ preview: null });
    update(valueOf(shown));
  }

  async function pick(): Promise<void> {
    const file = await files.pick();
    if (!file) return;
    setState({ choice: {}, fileName: file.name, busy: true });
    await uploadFile(api, file);
    await show({});
  }

  async function pickConfig(): Promise<void> {
    const config = await (await files.pick())?.nextPiece();
    if (config) await show({ ...state.choice, unit: null, config });
  }

  return {
    ...state,
    pick: () => work(pick),
    pickConfig: () => work(pickConfig),
    choose: (change) => work(() => show({ ...state.choice, ...change })),
    confirm: () => work(() => api.files.import(state.choice).then(valueOf)),
  };
}
