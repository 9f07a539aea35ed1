import { figuresIn, type Notation } from './figures';

/** Closes the gaps that recognizers leave inside numbers, and turns "1O.5O" into digits. */
export const mendNumbers = (text: string): string =>
  text
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[‘’′`´]/g, "'")
    .replace(/(^|[ -])S(?=\d+[.,]?\d\d?\b)/g, '$1$$')
    .replace(/(\d) ?[·。、] ?(?=\d)/g, '$1.')
    .replace(/(\d) ?([.,])[.,]? {0,2}(?=\d{2,3}(?![.,]?\d))/g, '$1$2')
    .replace(/\b[\dOolI]{1,4}[.,][\dOoCDQlI]{2,3}\b/g, (number) =>
      /\d/.test(number) && !/[.,]\d\d\D$|l$/.test(number)
        ? number.replace(/[lI]/g, '1').replace(/[a-z]/gi, '0')
        : number,
    )
    .replace(/(\d[.,])--?(?!\d)/g, '$100');

type Slip = readonly [garbled: RegExp, repaired: string, cost: number];

/** What is left of these is still plainly a price. */
export const SLIGHT_SLIP = 0.3;

/** How recognizers garble a price at the end of a row, and how far-fetched each repair is. */
const SLIPS_WITH_CENTS: readonly Slip[] = [
  // A tax code, or a currency sign, read as more digits.
  [/([.,]\d\d)\d( ?[^\d\s%GLl]?)$/, '$1$2', SLIGHT_SLIP],
  [/([.,]\d\d)\d\d$/, '$1', 1],
  // A last zero left off.
  [/((?:^|[ $])\d{1,3}[.,]\d)( [A-Z])?$/, '$10$2', SLIGHT_SLIP],
  // Two columns run together.
  [/([.,]\d\d)(\d+[.,]\d\d\D{0,3})$/, '$1 $2', SLIGHT_SLIP],
  // The decimal mark read as another sign, or lost.
  [/(\d)[ :;'-]{1,2}(\d\d\D{0,3})$/, '$1.$2', 1],
  [/((?:^|[ $])\d{0,3})(\d\d *\D{0,2})$/, '$1.$2', 1.5],
  // A whole price among prices with decimals.
  [/((?:^| {2}|[$€£])\d{1,4})( ?[A-Z€]?)$/, '$1.00$2', 3],
];
const SIGN_AS_DIGIT: Slip = [/(^| )[3589](\d+[.,]\d\d\D{0,3})$/, '$1$2', 1];
const SLIPS: readonly Slip[] = [
  // Thousands set off by a space.
  [/(\d) (\d{3}(?:[.,]\d\d)?\D{0,4})$/, '$1$2', 0.5],
];

/** What else the end of a row may have said. Only arithmetic can make one of these count. */
export const misreadingsOf = (text: string, notation: Notation) =>
  [
    ...(notation.printedDecimals === 2 ? SLIPS_WITH_CENTS : []),
    ...(notation.signed ? [SIGN_AS_DIGIT] : []),
    ...SLIPS,
  ].flatMap(([garbled, repaired, cost]) => {
    const figure = garbled.test(text) && figuresIn(text.replace(garbled, repaired), notation).pop();
    return figure ? [{ ...figure, cost }] : [];
  });
