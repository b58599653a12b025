export const gridDeductionHands = undefined;
