export const vocabMatchHands = undefined;
