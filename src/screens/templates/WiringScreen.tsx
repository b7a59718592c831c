import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { Joint } from '../../model/joints/joint';
import type { Template } from '../../model/templates/template';
import { Banner, Button, Column, Icon, IconButton, Row, Tag, Text, Touchable } from '../../ui';
import { DrawingScreen } from '../drawing/DrawingScreen';
import { Linkage } from '../drawing/Linkage';
import { RobotDrawing } from '../drawing/RobotDrawing';
import { useFigure, useTemplate } from '../drawing/useFigure';
import { useAppNavigation } from '../navigation/routes';
import { StackScreen } from '../navigation/StackScreen';
import { useOpenRobot } from '../robots/useRobots';
import { useConnected } from '../useApi';
import { useBoardInView } from '../virtualBoard/useBoardInView';
import { useWiringSearch } from './useWiringSearch';

const ROOMY_DP = 640;

export function WiringScreen(): ReactElement {
  const template = useTemplate();
  const robotId = useOpenRobot('id');
  return template ? (
    <Search key={robotId} template={template} />
  ) : (
    <StackScreen title="Wiring">{null}</StackScreen>
  );
}

function Search({ template }: { template: Template }): ReactElement {
  const navigation = useAppNavigation();
  const connected = useConnected();
  const { height, fontScale } = useWindowDimensions();
  const isCramped = height / fontScale < ROOMY_DP;
  const isVirtual = useBoardInView();
  const figure = useFigure()!;
  const search = useWiringSearch(template);
  const { channel, joints, foundIds, moved, hasTwitched } = search;
  const isComplete = foundIds.length === joints.length;

  function question(): [words: string, answers: [label: string, onPress: () => void][]] {
    const leave = (): void => navigation.goBack();
    if (moved) {
      const [positive, negative] = template.joints[moved.id - 1]!.ways;
      const asSeen = positive === 'Left' || positive === 'Right' ? ', as the robot sees it' : '';
      return [
        `Which way did ${moved.name} twitch${asSeen}, before it crept back?`,
        [
          [positive, () => search.answer({ reversed: false })],
          [negative, () => search.answer({ reversed: true })],
        ],
      ];
    }
    if (hasTwitched)
      return [
        'Tap the joint that moved, on the drawing or in the list.',
        [['Nothing moved', () => search.step(1)]],
      ];
    if (foundIds.length > 0)
      return [`Found ${foundIds.length} of ${joints.length} joints.`, [['Done', leave]]];
    return [
      'Are the servos on these channels? A twitch shows which is where, but first jumps it to its centre.',
      [['It is wired as listed', leave]],
    ];
  }
  const [words, answers] = question();
  const selection = { selectedId: moved?.id, onSelect: search.pick };

  return (
    <DrawingScreen
      title="Wiring"
      // Beside a real robot it stands still, or it would show a joint that the app only assumes.
      drawing={
        isVirtual ? (
          <RobotDrawing {...selection} />
        ) : (
          <Linkage {...selection} figure={figure} label="Drawing of the robot" />
        )
      }
      notices={
        !connected && <Banner tone="warning" message="Connect the board to twitch its servos." />
      }
      tools={
        <Column gap="sm">
          <Text variant={isCramped ? 'note' : 'body'} color="ink" aria-live="polite">
            {words}
          </Text>
          <Row wrap>
            {answers.map(([label, onPress]) => (
              <Button
                key={label}
                grow
                {...{ label, onPress }}
                variant={isComplete && !hasTwitched ? 'primary' : 'secondary'}
              />
            ))}
          </Row>
          <Row gap="none">
            <IconButton
              icon={ChevronLeft}
              label="Previous channel"
              onPress={() => search.step(-1)}
            />
            <Button
              grow
              variant={hasTwitched || isComplete ? 'secondary' : 'primary'}
              label={`Twitch channel ${channel}`}
              disabled={!connected}
              onPress={search.twitch}
              style={styles.shrinks}
            />
            <IconButton icon={ChevronRight} label="Next channel" onPress={() => search.step(1)} />
          </Row>
        </Column>
      }
    >
      {joints.map((joint) => (
        <JointLine
          key={joint.id}
          joint={joint}
          isFound={foundIds.includes(joint.id)}
          selected={joint.id === moved?.id}
          onPress={() => search.pick(joint.id)}
        />
      ))}
      <Column padded>
        <Text variant="note">With every servo at its centre: {template.reference}</Text>
      </Column>
    </DrawingScreen>
  );
}

interface JointLineProps {
  joint: Joint;
  isFound: boolean;
  selected: boolean;
  onPress(): void;
}

function JointLine({
  joint: { channel, name, reversed },
  isFound,
  ...press
}: JointLineProps): ReactElement {
  const facts = [`Channel ${channel}`, name, reversed && 'reversed', isFound && 'found'];
  return (
    <Touchable
      {...press}
      aria-label={facts.filter(Boolean).join(', ')}
      style={[styles.line, press.selected && styles.selected]}
    >
      <Text variant="strong" mono style={styles.channel}>
        {channel}
      </Text>
      <Text style={styles.name}>{name}</Text>
      {reversed && <Tag label="Reversed" />}
      {isFound && <Icon icon={Check} color="trace" />}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  shrinks: { flexShrink: 1 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.md,
    paddingHorizontal: theme.space.lg,
  },
  selected: { backgroundColor: theme.colors.traceWash },
  channel: { minWidth: 28 },
  name: { flex: 1 },
}));
