import type { BoardProfile } from '../../model/boards/board';
import type { Driver } from './driver';
import { scsDriver, stsDriver } from './feetech';
import { pca9685Driver } from './firmata/pca9685';
import { firmataDriver } from './firmata/servoPins';
import { hiwonderLscDriver } from './hiwonderLsc';
import { lx16aDriver } from './lx16a';
import { maestroDriver } from './maestro';
import { rtrobotDriver, ssc32Driver, standardDriver, torobotDriver } from './textBoards';
import { zhonglingDriver } from './zhongling';

export const DRIVERS: Record<BoardProfile['firmware'], (board: BoardProfile) => Driver> = {
  standard: standardDriver,
  firmata: firmataDriver,
  'firmata-pca9685': pca9685Driver,
  maestro: maestroDriver,
  'feetech-sts': stsDriver,
  'feetech-scs': scsDriver,
  'lx-16a': lx16aDriver,
  'hiwonder-lsc': hiwonderLscDriver,
  torobot: torobotDriver,
  rtrobot: rtrobotDriver,
  'ssc-32': ssc32Driver,
  zhongling: zhonglingDriver,
};
