export { ChoiceBoard, type Prompt } from './ChoiceBoard';
export { ChoiceExample } from './ChoiceExample';
