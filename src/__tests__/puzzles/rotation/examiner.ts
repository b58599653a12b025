export const rotationExaminer = undefined;
