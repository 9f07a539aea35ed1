import { UserError } from '@tallyslip/core';
import type { Services } from '@/platform/services';

// No error code for a full disk is common to both systems, so the free space tells instead.
const NEARLY_FULL_BYTES = 100_000_000;

export async function describeFailure({ files }: Pick<Services, 'files'>, error: unknown) {
  if (error instanceof UserError) return error.message;
  if ((await files.freeBytes().catch(() => Infinity)) < NEARLY_FULL_BYTES) {
    return 'Your phone is out of storage. Free some space and try again. What was saved before is safe.';
  }
  const cause = error instanceof Error ? error.message : String(error);
  return `What was saved before is safe. Please try again.\n\nCause: ${cause}`;
}

/** Runs an action and shows why if it fails. Gives its result, or undefined after a failure. */
export async function orShowFailure<T>(
  services: Pick<Services, 'files' | 'dialogs'>,
  title: string,
  action: () => Promise<T>,
): Promise<T | undefined> {
  try {
    return await action();
  } catch (error) {
    void services.dialogs.alert(title, await describeFailure(services, error));
    return undefined;
  }
}
