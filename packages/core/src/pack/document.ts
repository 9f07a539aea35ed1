import * as v from 'valibot';
import { ensure, UserError } from '../errors';

/** What opens each of our JSON files, so that a reader knows it before looking further. */
export interface Format {
  format: `tallyslip.${string}`;
  version: number;
}

export const PACK_FORMAT: Format = { format: 'tallyslip.pack', version: 1 };

function parseJson(text: string, { format }: Format): unknown {
  try {
    // Trimming also drops a byte-order mark.
    return JSON.parse(text.trim());
  } catch (error) {
    ensure(text.trim(), 'This file is empty.');
    const isOurs = text.trim().startsWith('{') || text.includes(format);
    ensure(
      !isOurs,
      `This file is cut off or damaged. Use another copy. (${(error as Error).message})`,
    );
    return undefined;
  }
}

function describe({ path, input, message }: v.BaseIssue<unknown>): string {
  const steps = (path ?? []).map(({ key }) =>
    typeof key === 'number' ? `[${key}]` : `.${String(key)}`,
  );
  const field = steps.join('').slice(1);
  return `The field ${field} ${input === undefined ? 'is missing' : `must be ${message}`}.`;
}

/** Reads a versioned JSON file. Each of the schema's messages completes "must be…". */
export function readDocument<T>(text: string, kind: Format, schema: v.GenericSchema<unknown, T>) {
  const name = kind.format.replace('tallyslip.', '');
  const json = parseJson(text, kind);
  ensure(
    v.is(v.object({ format: v.literal(kind.format), version: v.optional(v.unknown()) }), json),
    `This file is not a Tallyslip ${name}.`,
  );
  const { version } = json;
  ensure(
    typeof version === 'number' && Number.isInteger(version) && version >= 1,
    'The field version must be a whole number from 1.',
  );
  ensure(
    version <= kind.version,
    `This ${name} is version ${version}, from a newer Tallyslip. Update the app to open it.`,
  );
  const result = v.safeParse(schema, json, { abortEarly: true });
  if (!result.success) throw new UserError(describe(result.issues[0]));
  return result.output;
}
