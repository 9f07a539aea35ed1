/** A refusal whose message is written for the organizer, so a screen can show it as it is. */
export class UserError extends Error {
  override name = 'UserError';
}

export function ensure(condition: unknown, message: string): asserts condition {
  if (!condition) throw new UserError(message);
}

export type Attempt<T> = { value: T; error?: undefined } | { value?: undefined; error: string };

/** Turns a refusal into a value, for forms that show it beside a field. Faults still throw. */
export function attempt<T>(work: () => T): Attempt<T> {
  try {
    return { value: work() };
  } catch (error) {
    if (error instanceof UserError) return { error: error.message };
    throw error;
  }
}
