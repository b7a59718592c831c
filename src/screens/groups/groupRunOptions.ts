import type { GroupRunMode } from '../../model/settings';
import type { ChoiceOption } from '../../ui';

export const GROUP_RUN_OPTIONS: ChoiceOption<GroupRunMode>[] = [
  {
    value: 'both',
    label: 'Pose and board command',
    note: "Sends the group's pose, then starts the board's own program of that number.",
  },
  { value: 'pose', label: 'Pose only', note: 'Sends the pose. Nothing stored in the board runs.' },
  {
    value: 'board',
    label: 'Board command only',
    note: "Starts the board's own program, which your limits do not bind.",
  },
];
