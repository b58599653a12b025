export const oddOneOutExaminer = undefined;
