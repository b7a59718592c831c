import FileInput from 'lucide-react-native/icons/file-input';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { Divider, ListRow, Section } from '../../ui';
import { useAppNavigation } from '../navigation/routes';
import { useExport } from './useExport';

export function RigFileSection(): ReactElement {
  const exportFile = useExport();
  const navigation = useAppNavigation();
  return (
    <Section title="Rig file" flush>
      <ListRow
        icon={Share2}
        title="Export rig file"
        note="The open robot, the settings and the saved commands in one file: a backup, or the way to another device."
        onPress={() => exportFile({ format: 'rig' })}
      />
      <Divider />
      <ListRow
        leadsOn
        icon={FileInput}
        title="Import a file"
        note="A rig file, or sequences from another program."
        onPress={() => navigation.navigate('Import')}
      />
    </Section>
  );
}
