import type { BoardProfile } from '../../model/board';
import type { Driver } from './driver';
import { rtrobotDriver, ssc32Driver, standardDriver, torobotDriver } from './textBoards';

export const DRIVERS: Record<BoardProfile['firmware'], (board: BoardProfile) => Driver> = {
  standard: standardDriver,
  torobot: torobotDriver,
  rtrobot: rtrobotDriver,
  'ssc-32': ssc32Driver,
};
