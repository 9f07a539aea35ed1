import type { Recognition } from '@tallyslip/core/reading';

export interface Failure {
  message: string;
  /** Whether it was a `UserError`, whose message the app shows as it is. */
  isRefusal: boolean;
}

/** Recognition answers with one of these a line, and ends with its result or its failure. */
export type RecognitionEvent =
  { progress: number } | { result: Recognition } | { failure: Failure };
