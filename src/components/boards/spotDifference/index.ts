export { unbuiltView as spotDifferenceView } from '../unbuilt';
