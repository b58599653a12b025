export const equationFillHands = undefined;
