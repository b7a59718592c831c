import type { ReactElement, ReactNode } from 'react';
import type { NamedPose } from '../../model/poses/namedPose';
import { searchByName } from '../../model/names';
import { Found, useFinder } from '../shelves/finding';
import { useTopic } from '../useApi';

const PAGE_LENGTH = 20;

export function FoundPoses(props: { children(shown: NamedPose[]): ReactNode }): ReactElement {
  const poses = useTopic('poses.all');
  const finder = useFinder(PAGE_LENGTH);
  const found = searchByName(poses, finder.query);
  return (
    <Found finder={finder} noun="pose" total={poses.length} foundCount={found.length}>
      {props.children(found.slice(0, finder.count))}
    </Found>
  );
}
