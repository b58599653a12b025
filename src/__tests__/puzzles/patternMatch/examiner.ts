export const patternMatchExaminer = undefined;
