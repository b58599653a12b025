export { unbuilt as patternMatch } from '../unbuilt';
