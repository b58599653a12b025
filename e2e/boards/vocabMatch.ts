export { tileHands as vocabMatchHands } from './tiles';
