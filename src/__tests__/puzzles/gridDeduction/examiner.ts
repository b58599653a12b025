export const gridDeductionExaminer = undefined;
