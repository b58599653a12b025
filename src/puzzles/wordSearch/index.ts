export { unbuilt as wordSearch } from '../unbuilt';
