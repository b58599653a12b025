export const orderingExaminer = undefined;
