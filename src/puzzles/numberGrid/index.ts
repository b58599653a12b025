export { unbuilt as numberGrid } from '../unbuilt';
