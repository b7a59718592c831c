import type { Activity } from '../../ports/background';
import type { Notice } from './specs/NativeWorkService';

/** What the service shows and holds. Nothing needs the processor awake with no board or guest. */
export function noticeFor(activity: Activity): Notice {
  const { remoteEnabled, remoteAddress, hasGuests, connected, playing, recording } = activity;
  const isDriven = hasGuests || (connected && remoteAddress !== null);
  const remoteTitle = remoteAddress ? `Listening on ${remoteAddress}` : 'Waiting for a network';
  const localTitle = recording ? 'Recording' : 'Moving servos';
  const board = connected ? 'Board connected' : 'No device';
  return {
    title: remoteEnabled ? remoteTitle : localTitle,
    text: remoteEnabled && recording ? `${board}, recording` : board,
    offersRemoteOff: remoteEnabled,
    keepsCpuAwake: isDriven || playing || (connected && recording),
    keepsWifiAwake: isDriven,
  };
}
