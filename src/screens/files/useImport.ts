import { useState } from 'react';
import type { ImportChoice, ImportPreview } from '../../engine/files/createFiles';
import type { PositionUnit } from '../../formats/read/positionUnits';
import type { Range } from '../../support/check';
import type { PickedFile } from '../../ports/files';
import { useEngine } from '../useEngine';

export interface ImportState {
  file?: PickedFile;
  /** The range of the positions, for a file that names no unit. */
  positions?: Range;
  unit?: PositionUnit;
  ready?: { choice: ImportChoice; preview: ImportPreview };
  error?: string;
}

export interface ImportFlow extends ImportState {
  busy: boolean;
  pick(): Promise<void>;
  chooseUnit(unit: PositionUnit): void;
  setWithSetup(withSetup: boolean): void;
  /** True once it is stored. */
  confirm(): Promise<boolean>;
}

export function useImport(): ImportFlow {
  const { files } = useEngine();
  const [state, setState] = useState<ImportState>({});
  const [busy, setBusy] = useState(false);
  const previewOf = (choice: ImportChoice): ImportState['ready'] => ({
    choice,
    preview: files.preview(choice),
  });

  function read(file: PickedFile, unit?: PositionUnit): ImportState {
    const reading = files.read(file, unit);
    if (!reading.ok) return { file, unit, error: reading.reason };
    const contents = reading.value;
    if (contents.format === 'needs-unit') return { file, positions: contents.positions };
    return { file, unit, ready: previewOf({ fileName: file.name, contents, withSetup: true }) };
  }

  return {
    ...state,
    busy,
    async pick() {
      setBusy(true);
      const picked = await files.pick();
      if (!picked.ok) setState({ error: picked.reason });
      else if (picked.value) setState(read(picked.value));
      setBusy(false);
    },
    chooseUnit(unit) {
      if (state.file) setState({ ...read(state.file, unit), positions: state.positions });
    },
    setWithSetup(withSetup) {
      if (state.ready)
        setState({ ...state, ready: previewOf({ ...state.ready.choice, withSetup }) });
    },
    async confirm() {
      if (!state.ready) return false;
      setBusy(true);
      const imported = await files.import(state.ready.choice);
      setState((now) => ({ ...now, error: imported.ok ? undefined : imported.reason }));
      setBusy(false);
      return imported.ok;
    },
  };
}
