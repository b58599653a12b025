export { unbuiltView as wordSearchView } from '../unbuilt';
