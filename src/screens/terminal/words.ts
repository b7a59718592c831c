import { LINE_ENDINGS } from '../../model/settings';

export function formatSize(bytes: number): string {
  if (bytes < 1000) return `${bytes} B`;
  return bytes < 999_950 ? `${(bytes / 1e3).toFixed(1)} kB` : `${(bytes / 1e6).toFixed(1)} MB`;
}

export const RAW_WARNING = 'Raw text escapes channel limits.';

export const ENDINGS = LINE_ENDINGS.map((value) => ({
  value,
  label: value === 'none' ? 'None' : value.toUpperCase(),
}));
