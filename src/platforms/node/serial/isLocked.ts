import { readFile, stat } from 'node:fs/promises';

const hex = (value: number): string => value.toString(16).padStart(2, '0');

/** Asks Linux whether a program has locked the device, without opening it. Elsewhere it says no. */
export async function isLocked(path: string): Promise<boolean> {
  try {
    const [{ dev, ino }, locks] = await Promise.all([stat(path), readFile('/proc/locks', 'utf8')]);
    const major = (dev >>> 8) & 0xfff;
    const minor = (dev & 0xff) | ((dev >>> 12) & 0xfff00);
    return new RegExp(`FLOCK .* ${hex(major)}:${hex(minor)}:${ino} `).test(locks);
  } catch {
    return false;
  }
}
