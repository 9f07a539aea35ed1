import * as v from 'valibot';
import { isDay } from '../model/dates';
import { tidyText } from '../model/text';

// Building blocks for our files' schemas. Each message completes "The field … must be".

export const text = v.string('text');
export const label = v.pipe(text, v.transform(tidyText));
export const name = v.pipe(label, v.nonEmpty('filled in'));
export const flag = v.boolean('true or false');
export const number = v.custom<number>(Number.isFinite, 'a number');

// Adding 0 turns -0 into 0.
export const integer = v.pipe(
  v.custom<number>(Number.isSafeInteger, 'a whole number'),
  v.transform((value) => value + 0),
);

export const between = (min: number, max: number) =>
  v.pipe(
    integer,
    v.check((value) => value >= min && value <= max, `from ${min} to ${max}`),
  );

/** An id becomes a file's name and an object's key, so it holds nothing that either would act on. */
export const id = v.custom<string>(
  (value) => typeof value === 'string' && /^[\w-]{1,64}$/.test(value) && !(value in {}),
  'an id of up to 64 letters, digits, “-” and “_”',
);

const TIME = 'a time such as 2027-01-05T18:00:00.000Z';

/** Given back in UTC, so that times sort as text. */
export const time = v.pipe(
  v.string(TIME),
  v.isoTimestamp(TIME),
  v.check((value) => isDay(value.slice(0, 10)) && !Number.isNaN(Date.parse(value)), TIME),
  v.transform((value) => new Date(value).toISOString()),
);

export const oneOf = <const T extends readonly string[]>(choices: T) =>
  v.picklist(choices, `one of ${choices.join(', ')}`);

export const list = <T extends v.GenericSchema>(item: T) => v.array(item, 'a list');

export const record = <T extends v.ObjectEntries>(fields: T) => v.object(fields, 'an object');

type Outputs<T extends v.ObjectEntries> = { [Key in keyof T]: v.InferOutput<T[Key]> };

/** An optional field that is null is left out, as the repository leaves it out. */
export function recordWith<Required extends v.ObjectEntries, Optional extends v.ObjectEntries>(
  required: Required,
  optional: Optional,
): v.GenericSchema<unknown, Outputs<Required> & Partial<Outputs<Optional>>> {
  const nullable = Object.entries(optional).map(([key, item]) => [key, v.nullish(item)] as const);
  return v.pipe(
    record<v.ObjectEntries>({ ...required, ...Object.fromEntries(nullable) }),
    v.transform((fields) => {
      for (const key in optional) if (fields[key] === null) delete fields[key];
      return fields as Outputs<Required> & Partial<Outputs<Optional>>;
    }),
  );
}
