export const scrambleHands = undefined;
