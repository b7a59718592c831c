/** Only a browser can be asked before it closes. */
export const useUnloadGuard: (edited: boolean) => void = () => {};
