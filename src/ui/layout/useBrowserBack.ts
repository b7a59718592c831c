/** Android's Back is heard by the navigator and by dialogs. */
export const useBrowserBack: (onBack: () => void, isWanted?: boolean) => void = () => {};
