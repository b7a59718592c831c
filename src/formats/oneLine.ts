/** Text from a file or a user, made unable to end its line or steer a terminal. */
export const oneLine = (text: string): string =>
  // eslint-disable-next-line no-control-regex
  text.replace(/[\0-\x1f\x7f-\x9f\u2028\u2029]+/g, ' ').trim();
