export { unbuiltView as vocabMatchView } from '../unbuilt';
