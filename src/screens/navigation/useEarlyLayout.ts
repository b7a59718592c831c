import type { Ref } from 'react';
import type { View } from 'react-native';

/** Android lays out off the thread that draws, and needs no head start. */
export const useEarlyLayout = (_hasContent: boolean): Ref<View> => null;
