export { unbuilt as scramble } from '../unbuilt';
