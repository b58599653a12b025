export { unbuiltView as rotationView } from '../unbuilt';
