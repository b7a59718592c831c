import Cpu from 'lucide-react-native/icons/cpu';
import FileText from 'lucide-react-native/icons/file-text';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import type { ExportFormat } from '../../engine/files/createFiles';
import { Dialog, Divider, IconButton, ListRow, report } from '../../ui';
import { useEngine } from '../useEngine';

/** For a title bar. */
export function ExportSequenceButton({ sequenceId }: { sequenceId: string }): ReactElement {
  const { files } = useEngine();
  const [choosing, setChoosing] = useState(false);

  async function exportAs(format: ExportFormat): Promise<void> {
    setChoosing(false);
    report(await files.exportSequence(sequenceId, format));
  }

  return (
    <>
      <IconButton icon={Share2} label="Export sequence" onPress={() => setChoosing(true)} />
      <Dialog flush visible={choosing} title="Export as" onClose={() => setChoosing(false)}>
        <ListRow
          icon={FileText}
          title="Command lines"
          note="A text file with one move a line, for scripts and other tools."
          onPress={() => void exportAs('lines')}
        />
        <Divider />
        <ListRow
          icon={Cpu}
          title="Arduino sketch"
          note="An Arduino plays the sequence on your board, with no phone."
          onPress={() => void exportAs('arduino')}
        />
      </Dialog>
    </>
  );
}
