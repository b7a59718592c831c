import Cpu from 'lucide-react-native/icons/cpu';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { Dialog, Divider, ListRow } from '../../ui';
import { useExport } from './useExport';

interface ExportProps {
  sequenceId: string;
  onClose(): void;
}

export function ExportSequenceDialog({ sequenceId, onClose }: ExportProps): ReactElement {
  const exportFile = useExport();

  function exportAs(format: 'lines' | 'arduino'): void {
    onClose();
    exportFile({ format, sequenceId });
  }

  return (
    <Dialog flush title="Export as" onClose={onClose}>
      <ListRow
        icon={FileText}
        title="Command lines"
        note="A text file with one move a line, for scripts and other tools."
        onPress={() => exportAs('lines')}
      />
      <Divider />
      <ListRow
        icon={Cpu}
        title="Arduino sketch"
        note="An Arduino plays the sequence on your board, with no phone."
        onPress={() => exportAs('arduino')}
      />
    </Dialog>
  );
}
