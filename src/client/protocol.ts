export const SOCKET_PATH = '/host';
export const RECORDINGS_PATH = '/recordings/';

/** The code with which a relay closes a page's socket while it cannot reach the robot. */
export const CUT_OFF = 4000;
