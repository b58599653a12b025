export const orderingHands = undefined;
