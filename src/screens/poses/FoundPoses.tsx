import type { ReactElement, ReactNode } from 'react';
import type { NamedPose } from '../../model/poses/namedPose';
import { FoundAmong } from '../shelves/finding';
import { useTopic } from '../useApi';

const PAGE_LENGTH = 20;

export function FoundPoses(props: { children(shown: NamedPose[]): ReactNode }): ReactElement {
  return <FoundAmong {...props} all={useTopic('poses.all')} noun="pose" pageLength={PAGE_LENGTH} />;
}
