export { unbuilt as oddOneOut } from '../unbuilt';
