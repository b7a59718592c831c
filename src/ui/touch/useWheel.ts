import type { Ref, RefObject } from 'react';
import type { View } from 'react-native';
import type { PanZoomListener } from './followFingers';

/** A phone has no wheel. */
export const useWheel = (_listener: RefObject<PanZoomListener>): Ref<View> => null;
