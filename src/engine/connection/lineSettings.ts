import * as v from 'valibot';
import type { LineSettings, SerialDevice } from '../../ports/serial';
import { LineSettingsSchema, type Settings, type StoredSettings } from '../../model/settings';
import type { Preference } from '../library/documents/preference';
import type { Result } from '../../support/result';

export type ChosenLine = v.InferOutput<typeof LineSettingsSchema>;

export const lineOf = <Line extends ChosenLine>({
  baud,
  dataBits,
  parity,
  stopBits,
}: Line): Pick<Line, keyof ChosenLine> => ({
  baud,
  dataBits,
  parity,
  stopBits,
});

export const isSameLine = (a: ChosenLine, b: ChosenLine): boolean =>
  JSON.stringify(lineOf(a)) === JSON.stringify(lineOf(b));

export function byteTimeMs({ baud, dataBits, parity, stopBits }: LineSettings): number {
  const startBits = 1;
  return (1000 * (startBits + dataBits + (parity === 'none' ? 0 : 1) + stopBits)) / baud;
}

function kindOf({ isVirtual, vendorId, productId }: SerialDevice): string {
  if (isVirtual) return 'virtual';
  return vendorId === null ? 'other' : `${vendorId}:${productId}`;
}

/** Stores a change, under the kind of device that it was made for. */
export function changeLine(
  settings: Preference<StoredSettings, Settings>,
  device: SerialDevice | null,
  patch: Partial<ChosenLine>,
): Result {
  if (!device) return settings.update({ ...patch, lineUnclaimed: true });
  const stored = settings.getStored();
  const remembered = { [kindOf(device)]: lineOf({ ...stored, ...patch }) };
  return settings.update({
    ...patch,
    lineUnclaimed: false,
    lineByDeviceKind: { ...stored.lineByDeviceKind, ...remembered },
  });
}

/** Brings back the settings last used with this kind of device. */
export function recallLine(
  settings: Preference<StoredSettings, Settings>,
  device: SerialDevice,
): void {
  const stored = settings.getStored();
  if (stored.lineUnclaimed) {
    changeLine(settings, device, {});
    return;
  }
  const line = stored.lineByDeviceKind[kindOf(device)] ?? v.parse(LineSettingsSchema, {});
  if (!isSameLine(line, stored)) settings.updateStored(line);
}
