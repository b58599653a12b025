export { unbuilt as equationFill } from '../unbuilt';
