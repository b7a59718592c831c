import type { ExportRequest } from '../../api/files';
import { attempt, valueOf } from '../../support/result';
import { report } from '../../ui';
import { useApi } from '../useApi';
import { useScreenPorts } from '../useScreenPorts';

/** The engine keeps one export for a client, so a second tap must not start another. */
let isExporting = false;

export function useExport(): (request: ExportRequest) => void {
  const api = useApi();
  const { files } = useScreenPorts();
  const nextPiece = (): Promise<Uint8Array> => api.files.takePiece().then(valueOf);

  async function share(request: ExportRequest): Promise<void> {
    const { mimeType, ...file } = valueOf(await api.files.export(request));
    await files.share({ ...file, nextPiece }, mimeType);
  }

  return (request) => {
    if (isExporting) return;
    isExporting = true;
    void attempt(share(request).finally(() => (isExporting = false))).then(report);
  };
}
