export { unbuilt as gridDeduction } from '../unbuilt';
