/** Reasons are worded to follow "ERR" or a colon; on their own they want a capital. */
export const asSentence = (reason: string): string =>
  reason.replace(/^[a-z]+ /, (word) => word.charAt(0).toUpperCase() + word.slice(1));
