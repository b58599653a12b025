export const wordSearchExaminer = undefined;
