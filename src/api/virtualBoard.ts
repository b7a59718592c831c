import * as v from 'valibot';
import type { Engine } from '../engine/createEngine';
import { ChannelSchema, PulseSchema } from '../model/poses/pose';
import { SERVO_TROUBLES, VIRTUAL_DEVICE_ID } from '../ports/virtualBoard';
import { command, topic } from './define';

const HORN_FRAME_MS = 33;

export const virtualBoardApi = ({ connection, ports: { virtualBoard: board } }: Engine) => ({
  status: topic({ read: board.status, on: [board.onChange] }),
  horns: topic({
    read: board.horns,
    on: [board.onChange],
    everyMs: HORN_FRAME_MS,
    isMoving: () => board.status().moving,
  }),
  /** Plugs it in and connects it, whatever auto-connect says. */
  connect: command([], () => {
    board.setPluggedIn(true);
    return connection.connect(VIRTUAL_DEVICE_ID);
  }),
  setPluggedIn: command([v.boolean()], board.setPluggedIn),
  setRefusesPermission: command([v.boolean()], board.setRefusesPermission),
  setFailsNextWrite: command([v.boolean()], board.setFailsNextWrite),
  setServoTrouble: command([v.picklist(SERVO_TROUBLES)], board.setServoTrouble),
  turnByHand: command([ChannelSchema, PulseSchema], board.turnByHand),
});
