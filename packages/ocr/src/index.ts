export type * from './engine';
export { createRecognizer } from './recognizer';
