export { unbuilt as ordering } from '../unbuilt';
