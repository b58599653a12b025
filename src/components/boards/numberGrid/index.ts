export { unbuiltView as numberGridView } from '../unbuilt';
