export { unbuilt as spotDifference } from '../unbuilt';
