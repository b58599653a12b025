export { unbuilt as vocabMatch } from '../unbuilt';
