export const scrambleExaminer = undefined;
