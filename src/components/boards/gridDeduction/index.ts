export { unbuiltView as gridDeductionView } from '../unbuilt';
