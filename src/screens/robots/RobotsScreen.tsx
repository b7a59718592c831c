import Bot from 'lucide-react-native/icons/bot';
import Ellipsis from 'lucide-react-native/icons/ellipsis-vertical';
import FileInput from 'lucide-react-native/icons/file-input';
import Plus from 'lucide-react-native/icons/plus';
import Shapes from 'lucide-react-native/icons/shapes';
import { useState, type ReactElement } from 'react';
import { BOARD_PROFILES } from '../../model/boards/board';
import type { Result } from '../../support/result';
import { Divided, Divider, IconButton, ListRow, report, Section, Tag } from '../../ui';
import { useAppNavigation } from '../navigation/routes';
import { StackScreen } from '../navigation/StackScreen';
import { NameDialog } from '../forms/NameDialog';
import { FoundAmong } from '../shelves/finding';
import { useApi, useTopic } from '../useApi';
import { countOf } from '../wording';
import { ROBOT_NAME_FIELD, RobotMenu } from './RobotMenu';

const PAGE_LENGTH = 20;

export function RobotsScreen(): ReactElement {
  const api = useApi();
  const navigation = useAppNavigation();
  const robots = useTopic('robots.all');
  const [menuId, setMenuId] = useState<string | null>(null);
  const [isNaming, setNaming] = useState(false);
  const inMenu = robots.find(({ id }) => id === menuId);

  function showIfOpened(opened: Result<unknown>): Result<unknown> {
    if (opened.ok) navigation.popToTop();
    return opened;
  }

  return (
    <StackScreen title="Robots">
      <Section
        flush
        note="Each has its own board, joints and motion. Opening another stops whatever is moving."
      >
        <FoundAmong all={robots} noun="robot" pageLength={PAGE_LENGTH}>
          {(shown) => (
            <Divided>
              {shown.map(({ id, name, board, sequenceCount, isOpen }) => (
                <ListRow
                  key={id}
                  icon={Bot}
                  title={name}
                  note={`${BOARD_PROFILES[board].label} · ${countOf(sequenceCount, 'sequence')}`}
                  onPress={() => api.robots.open(id).then(showIfOpened).then(report)}
                  trailing={
                    <>
                      {isOpen && <Tag label="In use" color="trace" />}
                      <IconButton
                        icon={Ellipsis}
                        color="muted"
                        label={`More for ${name}`}
                        onPress={() => setMenuId(id)}
                      />
                    </>
                  }
                />
              ))}
            </Divided>
          )}
        </FoundAmong>
      </Section>
      <Section flush title="Add a robot">
        <ListRow
          leadsOn
          icon={Shapes}
          title="From a template"
          note="An arm, a head, a rover or a walker."
          onPress={() => navigation.navigate('Templates')}
        />
        <Divider />
        <ListRow
          icon={Plus}
          title="New robot"
          note="With nothing set up."
          onPress={() => setNaming(true)}
        />
        <Divider />
        <ListRow
          leadsOn
          icon={FileInput}
          title="Import a rig file"
          note="A robot that was exported."
          onPress={() => navigation.navigate('Import')}
        />
      </Section>
      {inMenu && <RobotMenu {...inMenu} onClose={() => setMenuId(null)} />}
      {isNaming && (
        <NameDialog
          title="New robot"
          name=""
          field={ROBOT_NAME_FIELD}
          confirmLabel="Create"
          onConfirm={(name) => api.robots.create(name).then(showIfOpened)}
          onClose={() => setNaming(false)}
        />
      )}
    </StackScreen>
  );
}
