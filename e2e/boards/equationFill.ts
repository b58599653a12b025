export { blanksHands as equationFillHands } from './blanks';
