import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Button, IconButton, Row, Section, Slider, Text } from '../../../ui';
import { useAppNavigation } from '../../navigation/routes';
import { useApi, useConnected, useTopic } from '../../useApi';
import type { Named } from '../jobs';
import { reportOnce } from '../reportOnce';

export function MixList(): ReactElement {
  const navigation = useAppNavigation();
  const { mixes } = useTopic('drive.names');
  const add = (): void => navigation.navigate('Mix', { id: null });
  return (
    <Section
      title="Mixes"
      action={<Button variant="quiet" icon={Plus} label="New mix" onPress={add} />}
    >
      {mixes.map((mix) => (
        <MixRow key={mix.id} {...mix} />
      ))}
      {mixes.length === 0 && (
        <Text color="muted">
          A mix moves several joints with one control, such as Look, Smile or a rover's Steering.
        </Text>
      )}
    </Section>
  );
}

function MixRow({ id, name }: Named): ReactElement {
  const { drive } = useApi();
  const navigation = useAppNavigation();
  const percent = useTopic('drive.mixValues', (values) => Math.round(100 * (values[id] ?? 0)));
  return (
    <Row gap="xs">
      <Text numberOfLines={2} style={styles.name}>
        {name}
      </Text>
      <Slider
        label={`Mix ${name}`}
        value={percent}
        min={-100}
        max={100}
        origin={0}
        spokenUnit="percent"
        disabled={!useConnected()}
        onChange={(next) => drive.setMix(id, next / 100).then(reportOnce)}
      />
      <IconButton
        icon={Pencil}
        label={`Edit ${name}`}
        onPress={() => navigation.navigate('Mix', { id })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ name: { width: '28%' } });
