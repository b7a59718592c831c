/** Ends a subscription or a timer. Calling it again does nothing. */
export type Cancel = () => void;
