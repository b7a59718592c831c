// The build puts these beside each command.
export const PAGE_FOLDER = new URL('web', import.meta.url);
export const SOUND_SCRIPT = new URL('soundProcess.js', import.meta.url);
export const STORAGE_SCRIPT = new URL('storageThread.js', import.meta.url);
