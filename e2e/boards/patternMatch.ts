export const patternMatchHands = undefined;
