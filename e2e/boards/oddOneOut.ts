export const oddOneOutHands = undefined;
