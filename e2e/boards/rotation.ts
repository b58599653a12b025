export const rotationHands = undefined;
