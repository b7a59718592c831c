import { atom, useAtomValue, useSetAtom } from 'jotai';
import Gamepad from 'lucide-react-native/icons/gamepad-2';
import Sliders from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Banners, Button, IconButton, Row, useIsOnSide } from '../../../ui';
import { DriveSurface } from '../../drive/DriveSurface';
import { useApi, useTopic } from '../../useApi';
import type { DeskProps } from '../desk';
import { DeskLayout } from '../DeskLayout';
import { LaneSlider } from './LaneSlider';
import { PadStage } from './PadStage';
import { TakeInViewContext } from './TakeNotice';
import type { Take } from './useTake';

/** Of the title bar's width. */
const BANNERS_SHARE = 0.45;

/** Null until the performer has chosen. */
const wantsPadsAtom = atom<boolean | null>(null);

/** At first, the pads if they can move every armed lane. */
function useShowsPads({ lanes }: Take): boolean {
  const areBound = useTopic('drive.controls', (controls) =>
    lanes.every((lane) =>
      Object.values(controls).some(
        ({ job }) =>
          (job?.kind === 'joint' && job.jointId === lane) ||
          (job?.kind === 'mix' && job.id === lane),
      ),
    ),
  );
  return useAtomValue(wantsPadsAtom) ?? areBound;
}

export function TakeActions({ take }: { take: Take }): ReactElement {
  const { finishTake } = useApi().timeline;
  const showsPads = useShowsPads(take);
  const setWantsPads = useSetAtom(wantsPadsAtom);
  const isOnSide = useIsOnSide();
  return (
    <Row gap="xs">
      {showsPads && isOnSide && <TitleBanners />}
      <IconButton
        icon={showsPads ? Sliders : Gamepad}
        label={showsPads ? 'Perform with sliders' : 'Perform with the pads'}
        onPress={() => setWantsPads(!showsPads)}
      />
      <Button
        variant="primary"
        label={take.count > 0 ? 'Cancel' : 'Finish'}
        aria-label={take.count > 0 ? 'Cancel take' : 'Finish take'}
        needsValidFields={false}
        onPress={() => finishTake()}
      />
    </Row>
  );
}

function TitleBanners(): ReactElement {
  return (
    <View style={styles.banners(BANNERS_SHARE * useWindowDimensions().width)}>
      <TakeInViewContext value>
        <Banners mayFill />
      </TakeInViewContext>
    </View>
  );
}

/** The armed lanes as they are recorded, and something to perform them with. */
export function TakeDesk({ take, ...props }: DeskProps & { take: Take }): ReactElement {
  const armed = props.opened.lanes.filter(({ lane }) => take.lanes.includes(lane));
  return (
    <TakeInViewContext value>
      {useShowsPads(take) ? (
        <DriveSurface>
          <PadStage {...props} />
        </DriveSurface>
      ) : (
        <DeskLayout {...props}>
          <ScrollView keyboardShouldPersistTaps="handled">
            {armed.map((lane) => (
              <LaneSlider key={lane.lane} {...lane} index={take.lanes.indexOf(lane.lane)} />
            ))}
          </ScrollView>
        </DeskLayout>
      )}
    </TakeInViewContext>
  );
}

const styles = StyleSheet.create(({ space, target }) => ({
  // As high as the bar, whatever they say, so that no pad shifts.
  banners: (width: number) => ({
    width,
    height: target + 2 * space.xs,
    marginVertical: -space.xs,
    justifyContent: 'center',
  }),
}));
