import { cropOf, type Box } from './box';
import type { Crop } from './engine';

/** A way to cut a box out for the recognition network, whose time goes in step with the area. */
export interface Look {
  stepsFor(box: Box): number;
  crop(box: Box, steps: number): Crop;
}

/** A page's usual print. */
export interface Print {
  boxHeight: number;
  /** How many characters fit in a length of one box height. */
  density: number;
}

export const UNMEASURED_PRINT: Print = { boxHeight: Infinity, density: 2.4 };

/** The network gives one step for each 8 pixels. */
const STEP_WIDTH = 8;
const MOST_STEPS = 400;
/** With fewer, there is no room for the blank that keeps "00" from reading as "0". */
const STEPS_PER_CHARACTER = 1.9;
/** A long box is mostly prose, whose spaces and narrow letters need less. */
const PROSE_STEPS_PER_CHARACTER = 1.56;
const PROSE_CHARACTERS = 24;
const ROOMY_STEPS_PER_CHARACTER = 2.7;
const SPARE_CHARACTERS = 1.5;
const MOST_DENSITY = 4;

function lookAt(
  print: Print,
  height: number,
  stepsPerCharacter: (characters: number) => number,
): Look {
  return {
    stepsFor(box) {
      // A till prints its total twice as high, but often no wider.
      const tallness = Math.max(1, box.height / print.boxHeight);
      const density = Math.min(MOST_DENSITY, print.density * tallness);
      const characters = (density * box.width) / box.height + SPARE_CHARACTERS;
      return Math.min(MOST_STEPS, Math.ceil(stepsPerCharacter(characters) * characters));
    },
    crop: (box, steps) => cropOf(box, { width: STEP_WIDTH * steps, height }),
  };
}

export const quickLook = (print: Print): Look =>
  lookAt(print, 32, (characters) =>
    characters > PROSE_CHARACTERS ? PROSE_STEPS_PER_CHARACTER : STEPS_PER_CHARACTER,
  );
export const carefulLook = (print: Print): Look =>
  lookAt(print, 48, () => ROOMY_STEPS_PER_CHARACTER);
