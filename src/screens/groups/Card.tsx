import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { ValueOf } from '../../client/types';
import { Button, Checkbox, Column, FieldError, Row, Text } from '../../ui';
import { useAppNavigation } from '../navigation/routes';
import { PosePins } from './PosePins';
import { RepeatMeter } from './RepeatProgress';
import { RunControls } from './RunControls';
import type { RunGroups } from './useGroupRun';

type GroupCard = ValueOf<'groups.cards'>[number];

interface CardProps extends GroupCard {
  selected: boolean;
  onSelect(selected: boolean): void;
  onRun: RunGroups;
}

export function Card({ slot, group, fault, selected, onSelect, onRun }: CardProps): ReactElement {
  const navigation = useAppNavigation();
  const slotName = `Group ${slot}`;
  const name = group?.name ?? slotName;
  return (
    <View role="group" aria-label={slotName}>
      <Row gap="xs" style={styles.heading}>
        <Checkbox
          hideLabel
          label={`Select group ${slot}`}
          value={selected}
          disabled={!group}
          onChange={onSelect}
        />
        <Column fill gap="none" style={styles.words}>
          <Text variant="strong" role="heading" aria-level={2}>
            {name}
          </Text>
          {group ? (
            <Text variant="note" mono>
              {name !== slotName && `${slotName} · `}
              {group.timeMs} ms
            </Text>
          ) : (
            <Text variant="note">Empty</Text>
          )}
        </Column>
        <Button
          variant="quiet"
          icon={Pencil}
          label="Edit"
          aria-label={`Edit group ${slot}`}
          onPress={() => navigation.navigate('GroupEditor', { slot })}
        />
      </Row>
      {group && (
        <Column style={styles.body}>
          <PosePins members={group.members} />
          {fault !== null && <FieldError message={`Edit it before it can run: ${fault}`} />}
          <RunControls group={group} excluded={fault !== null} onRun={onRun} />
        </Column>
      )}
      <RepeatMeter slot={slot} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  heading: { padding: theme.space.xs },
  words: { paddingVertical: theme.space.xs },
  body: { paddingHorizontal: theme.space.lg, paddingBottom: theme.space.md },
}));
