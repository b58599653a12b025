export { unbuiltView as equationFillView } from '../unbuilt';
