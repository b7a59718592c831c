// The build puts it beside this module.
export const SOUND_SCRIPT = new URL('soundProcess.js', import.meta.url);
