export const equationFillExaminer = undefined;
