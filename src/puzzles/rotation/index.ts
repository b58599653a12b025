export { unbuilt as rotation } from '../unbuilt';
