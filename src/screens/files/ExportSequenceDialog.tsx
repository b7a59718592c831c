import Cpu from 'lucide-react-native/icons/cpu';
import FileText from 'lucide-react-native/icons/file-text';
import { Fragment, type ReactElement } from 'react';
import { Dialog, Divider, ListRow } from '../../ui';
import { useTopic } from '../useApi';
import { useExport } from './useExport';

interface ExportProps {
  sequenceId: string;
  onClose(): void;
}

export function ExportSequenceDialog({ sequenceId, onClose }: ExportProps): ReactElement {
  const exportFile = useExport();
  const formats = useTopic('files.exportFormats');

  return (
    <Dialog flush title="Export as" onClose={onClose}>
      {formats.map(({ format, label, note }, index) => (
        <Fragment key={format}>
          {index > 0 && <Divider />}
          <ListRow
            icon={format === 'arduino' ? Cpu : FileText}
            title={label}
            note={note}
            onPress={() => {
              onClose();
              exportFile({ format, sequenceId });
            }}
          />
        </Fragment>
      ))}
    </Dialog>
  );
}
