export { choiceHands as patternMatchHands } from './choice';
