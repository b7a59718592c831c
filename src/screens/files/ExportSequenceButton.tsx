import Cpu from 'lucide-react-native/icons/cpu';
import FileText from 'lucide-react-native/icons/file-text';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { Dialog, Divider, IconButton, ListRow } from '../../ui';
import { useExport } from './useExport';

/** For a title bar. */
export function ExportSequenceButton({ sequenceId }: { sequenceId: string }): ReactElement {
  const exportFile = useExport();
  const [choosing, setChoosing] = useState(false);

  function exportAs(format: 'lines' | 'arduino'): void {
    setChoosing(false);
    exportFile({ format, sequenceId });
  }

  return (
    <>
      <IconButton icon={Share2} label="Export sequence" onPress={() => setChoosing(true)} />
      <Dialog flush visible={choosing} title="Export as" onClose={() => setChoosing(false)}>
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
    </>
  );
}
