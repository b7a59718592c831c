/** A name can end neither a comment nor its line. */
export const oneLine = (name: string): string =>
  // eslint-disable-next-line no-control-regex
  name.replace(/[\0-\x1f\x7f-\x9f\u2028\u2029]+/g, ' ').trim();
