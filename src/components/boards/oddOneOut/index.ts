export { unbuiltView as oddOneOutView } from '../unbuilt';
