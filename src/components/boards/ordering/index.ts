export { unbuiltView as orderingView } from '../unbuilt';
