/** A phone lets an app make sound from the start. */
export const audioAllowed: Promise<unknown> = Promise.resolve();
