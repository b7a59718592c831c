/** Ends a subscription or a timer. Calling it again does nothing. */
export type Cancel = () => void;

/** Takes back an edit. */
export type Undo = () => void;
