import Settings from 'lucide-react-native/icons/settings';
import Unplug from 'lucide-react-native/icons/unplug';
import { useEffect, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { ValueOf } from '../../client/types';
import { FIRST_ROBOT_NAME } from '../../model/settings';
import {
  Dialog,
  endDrags,
  Icon,
  Row,
  Tag,
  Text,
  Touchable,
  useBreakpoint,
  useDialogOpen,
  useMaxFontScale,
  type ColorName,
} from '../../ui';
import { useAppNavigation } from '../navigation/routes';
import { RobotButton } from '../robots/RobotButton';
import { useApi, useTopic } from '../useApi';
import { DeviceList } from './DeviceList';
import { StopButton } from './StopButton';

type State = ValueOf<'connection.session'>['state'];

const STATES: Record<State, { name: string; action: string; led: ColorName }> = {
  none: { name: 'No device', action: 'Connect', led: 'mask' },
  permission: { name: 'Permission needed', action: 'Retry', led: 'pad' },
  connecting: { name: 'Connecting', action: 'Cancel', led: 'pad' },
  connected: { name: 'Connected', action: 'Disconnect', led: 'ledOn' },
  error: { name: 'Error', action: 'Reconnect', led: 'ledFault' },
};

// Beside a robot's name, a narrower bar gives up the gear, and then the word Disconnect.
const GEAR_AND_ROBOT_DP = 384;
const WORD_AND_ROBOT_DP = 360;

export function ConnectionBar(): ReactElement {
  const { connection } = useApi();
  const { state, device, openedAt } = useTopic('connection.session');
  const devices = useTopic('connection.devices');
  const { baud } = useTopic('app.settings');
  const isRobotNamed = useTopic('robots.all', (all) =>
    all.some(({ name }) => name !== FIRST_ROBOT_NAME),
  );
  const navigation = useAppNavigation();
  const dialogOpen = useDialogOpen();
  const hasRoom = useBreakpoint() !== 'phone';
  const { fontScale, width } = useWindowDimensions();
  const words = { maxFontSizeMultiplier: useMaxFontScale() };
  const roomDp = width / Math.min(fontScale, words.maxFontSizeMultiplier);
  const isTight = roomDp < WORD_AND_ROBOT_DP;
  const needsRoom = !hasRoom && (state === 'permission' || (state === 'error' && isTight));
  const namesRobot = isRobotNamed && !needsRoom;
  const showsGear = !(needsRoom && isTight) && (!namesRobot || roomDp >= GEAR_AND_ROBOT_DP);
  const showsPlug = namesRobot && state === 'connected' && isTight;
  const [picking, setPicking] = useState(false);
  const { name, action, led } = STATES[state];
  const isOpen = state === 'connected' || state === 'connecting';
  const tag = device?.isVirtual ? 'Virtual' : null;
  const rate = hasRoom || !tag ? `${baud} baud` : String(baud);
  const deviceName = (hasRoom && !tag && device?.name) || null;

  // A finger that stayed down through a replug must not move what is there now.
  useEffect(endDrags, [openedAt]);

  const act = (): void => {
    if (isOpen) void connection.disconnect();
    else if (device || devices.length === 1) void connection.connect(null);
    else setPicking(true);
  };

  return (
    <View role="banner" style={styles.bar}>
      {namesRobot && <RobotButton />}
      <Row fill wrap align="stretch" gap={hasRoom ? 'lg' : 'none'}>
        <Touchable
          aria-label={['Settings:', name, rate, tag, deviceName].filter(Boolean).join(' ')}
          // A dialog belongs to the screen under it, which must not change.
          onPress={() => dialogOpen || navigation.navigate('Settings', undefined, { pop: true })}
          style={[styles.status, namesRobot && styles.besideRobot, !hasRoom && styles.wholeWords]}
        >
          {showsGear && <Icon icon={Settings} color="silkMuted" />}
          <View style={styles.shrinking}>
            <Row gap="xs" aria-live="polite">
              <View style={styles.led(led)} />
              <Text variant="strong" color="silk" {...words} style={styles.shrinking}>
                {name}
              </Text>
            </Row>
            <Row wrap gap={hasRoom ? 'sm' : 'xs'} style={styles.details}>
              <Text variant="note" color="silkMuted" mono numberOfLines={1} {...words}>
                {rate}
              </Text>
              {tag && <Tag label={tag} color="pad" {...words} />}
              {deviceName && (
                <Text
                  variant="note"
                  color="silkMuted"
                  numberOfLines={1}
                  {...words}
                  style={styles.shrinking}
                >
                  {deviceName}
                </Text>
              )}
            </Row>
          </View>
        </Touchable>
        <Touchable
          aria-label={action}
          onPress={act}
          style={[styles.action, !hasRoom && styles.tight]}
        >
          {showsPlug ? (
            <Icon icon={Unplug} color="silkMuted" />
          ) : (
            <Text variant="strong" color={isOpen ? 'silkMuted' : 'pad'} {...words}>
              {action}
            </Text>
          )}
        </Touchable>
      </Row>
      <StopButton />
      <Dialog flush visible={picking} title="Choose a device" onClose={() => setPicking(false)}>
        <DeviceList onPicked={() => setPicking(false)} />
      </Dialog>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: {
    flexDirection: 'row',
    gap: { phone: theme.space.xs, tablet: theme.space.lg },
    padding: theme.space.xs,
    backgroundColor: theme.colors.mask,
  },
  status: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: { phone: theme.space.sm, wide: 34 },
    paddingLeft: { phone: theme.space.sm, wide: 31 },
    borderRadius: theme.radius,
  },
  besideRobot: {
    paddingLeft: theme.space.xs,
    gap: { phone: theme.space.xs, tablet: theme.space.sm, wide: theme.space.sm },
  },
  tight: { paddingLeft: 0, paddingRight: theme.space.xs },
  // Where a browser enlarges text without limit, the button drops below the state.
  wholeWords: { _web: { minWidth: 'min-content' } },
  details: { rowGap: 0 },
  shrinking: { flexShrink: 1 },
  led: (color: ColorName) => ({
    width: 10,
    height: 10,
    marginRight: 2,
    borderRadius: 2,
    borderWidth: 1,
    borderColor: theme.colors[color === 'mask' ? 'silkMuted' : color],
    backgroundColor: theme.colors[color],
  }),
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: theme.space.sm,
    borderRadius: theme.radius,
  },
}));
