export const spotDifferenceExaminer = undefined;
