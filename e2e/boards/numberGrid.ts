export { blanksHands as numberGridHands } from './blanks';
