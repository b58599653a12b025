export { unbuiltView as scrambleView } from '../unbuilt';
