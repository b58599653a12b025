export const spotDifferenceHands = undefined;
