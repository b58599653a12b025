export { choiceHands as rotationHands } from './choice';
