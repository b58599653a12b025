export const numberGridHands = undefined;
