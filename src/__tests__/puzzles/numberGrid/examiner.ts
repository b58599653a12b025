export const numberGridExaminer = undefined;
