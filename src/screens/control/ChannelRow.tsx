import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { WiredJoint } from '../../model/joints/wiring';
import { Button, FieldError, Icon, IconButton, Row, Text, Touchable } from '../../ui';
import { SelectionMark } from '../drawing/SelectionMark';
import { useAppNavigation } from '../navigation/routes';
import { RelaxJoint } from '../servos/RelaxButton';
import { ServoLine } from '../servos/ServoLine';
import { useApi } from '../useApi';
import { Caption } from './Caption';
import { EnableSwitch, MirrorReadout, PulseInput, PulseSlider } from './channelControls';

/** Its least height. */
export const CHANNEL_ROW_DP = 53;

interface ChannelRowProps {
  wired: WiredJoint;
  /** With room, the fine controls sit in the row. Without, the channel's number unfolds them. */
  roomy: boolean;
}

/** Only the parts that show the pulse subscribe to it, so a drag renders none of the rest. */
export const ChannelRow = memo(function ChannelRow({ wired, roomy }: ChannelRowProps) {
  const { control } = useApi();
  const navigation = useAppNavigation();
  const [unfolded, setUnfolded] = useState(false);
  const [fault, setFault] = useState<string | null>(null);
  const { channel } = wired.joint;
  const { leader, scale } = wired;

  const nudge = (delta: number) => (
    <Touchable
      aria-label={`Channel ${channel} ${delta < 0 ? 'down' : 'up'} ${scale.withSymbol(Math.abs(delta))}`}
      onPress={() => {
        setFault(null);
        void control.nudge(channel, delta);
      }}
      style={[styles.centred, !roomy && styles.key]}
    >
      <Text mono color={roomy ? 'muted' : 'ink'}>
        {delta < 0 ? `−${-delta}` : `+${delta}`}
      </Text>
    </Touchable>
  );
  const setUp = {
    'aria-label': `Set up channel ${channel}`,
    onPress: () => navigation.navigate('ChannelSetup', { channel }),
  };
  const number = (
    <Text variant="strong" mono maxFontSizeMultiplier={1.5}>
      {channel}
    </Text>
  );

  return (
    <View testID={`channel-${channel}`} style={styles.row}>
      <SelectionMark jointId={wired.joint.id} />
      <Caption wired={wired} />
      <View style={styles.line}>
        {roomy ? (
          <View style={styles.centred}>{number}</View>
        ) : (
          <Touchable
            aria-label={`Channel ${channel} nudge and set-up`}
            aria-expanded={unfolded}
            onPress={() => setUnfolded(!unfolded)}
            style={styles.centred}
          >
            {number}
            <Icon icon={unfolded ? ChevronUp : ChevronDown} color="muted" size={14} />
          </Touchable>
        )}
        {leader ? (
          <MirrorReadout wired={wired} leader={leader.channel} roomy={roomy} />
        ) : (
          <>
            <EnableSwitch channel={channel} />
            <PulseSlider wired={wired} onFault={setFault} />
            {roomy && nudge(-scale.fineStep)}

            <PulseInput wired={wired} invalid={fault !== null} onFault={setFault} />
            {roomy && nudge(scale.fineStep)}
            <IconButton
              icon={Crosshair}
              color="muted"
              label={`Centre channel ${channel}`}
              onPress={() => {
                setFault(null);
                void control.centre(channel);
              }}
            />
          </>
        )}
        {roomy && <RelaxJoint iconOnly channel={channel} />}
        {roomy && <IconButton icon={Settings2} color="muted" label="Set up" {...setUp} />}
      </View>
      <ServoLine wired={wired} />
      {fault !== null && (
        <View style={styles.below}>
          <FieldError message={fault} />
        </View>
      )}
      {unfolded && !roomy && (
        <View style={styles.below}>
          {!leader && (
            <>
              {nudge(-scale.step)}
              {nudge(-scale.fineStep)}
              {nudge(scale.fineStep)}
              {nudge(scale.step)}
            </>
          )}
          {/* They wrap together, which keeps Relax away from the nudge keys. */}
          <Row gap="xs">
            <RelaxJoint channel={channel} />
            <Button variant="quiet" icon={Settings2} label="Set up" {...setUp} />
          </Row>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create((theme) => ({
  row: {
    paddingVertical: 2,
    borderBottomWidth: 1,
    borderColor: theme.colors.rule,
    backgroundColor: theme.colors.surface,
  },
  line: { flexDirection: 'row', alignItems: 'center' },
  centred: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: theme.target,
    borderRadius: theme.radius,
  },
  key: { flexGrow: 1, borderWidth: 1, borderColor: theme.colors.outline },
  below: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: theme.space.xs,
    paddingHorizontal: theme.space.sm,
    paddingVertical: theme.space.xs,
  },
}));
