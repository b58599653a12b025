export { choiceHands as oddOneOutHands } from './choice';
