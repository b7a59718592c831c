import type { Sound } from '../../../ports/sound';
import type { SoundWorker } from '../../shared/soundElsewhere';

export type SoundProcess = SoundWorker & Pick<Sound, 'findSpeakerFault'>;

export interface SoundEvents {
  onProgress(voice: number, positionMs: number, atMachineMs: number): void;
  onEnded(voice: number, fault: string | null): void;
}

/** The same in every process. */
export const machineMs = (): number => Number(process.hrtime.bigint()) / 1e6;
