/** How to let go of each finger that is on a control. */
export const touches = new Set<() => void>();

/** No finger that is on the glass does anything more, until it has lifted and landed again. */
export const cancelTouches = (): void => touches.forEach((cancel) => cancel());
