export const fileTooLarge = (name: string, maxBytes: number): Error =>
  new Error(`${name} is larger than the limit of ${Math.floor(maxBytes / 1e6)} MB`);
