export const vocabMatchExaminer = undefined;
