export { unbuiltView as patternMatchView } from '../unbuilt';
