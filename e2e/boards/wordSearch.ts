export const wordSearchHands = undefined;
