import type { SerialDevice } from '../../ports/serial';

const hex = (id: number): string => id.toString(16).padStart(4, '0');

export function describeDevice({ isVirtual, vendorId, productId, driver }: SerialDevice): string {
  if (isVirtual) return 'Simulated: no real servo moves';
  const usbId = vendorId === null ? '' : `USB ${hex(vendorId)}:${hex(productId ?? 0)} · `;
  return `${usbId}Driver: ${driver}`;
}
