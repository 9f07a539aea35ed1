export { parseReceipt } from './parse-receipt';
export { readSource } from './read-source';
export type * from './types';
