/** Android returns the focus by itself. */
export function useReturnFocus(): void {}
