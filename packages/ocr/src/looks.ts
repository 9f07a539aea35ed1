import { cropOf, type Box } from './box';
import type { Crop } from './engine';

/** A way to cut a box out for the recognition network, whose time goes in step with the area. */
export type Look = (box: Box) => Crop;

const QUICK_HEIGHT = 32;
const CAREFUL_HEIGHT = 48;
/** The network gives one step for each 8 pixels. */
const STEP_WIDTH = 8;
const LEAST_STEPS = 4;
const MOST_STEPS = 400;
/** With fewer, there is no room for the blank that keeps "00" from reading as "0". */
const STEPS_PER_CHARACTER = 2;
const ROOMY_STEPS_PER_CHARACTER = 2.8;
const MARGIN_CHARACTERS = 2;
/** A box too short for this many may be a total, in print taller and narrower than the rest. */
const PRICE_CHARACTERS = 9;
const NARROWEST_DENSITY = 4;

/** Characters in a length of one box height, for print that has not been measured. */
export const USUAL_DENSITY = 2.4;

const look =
  (height: number, stepsPerCharacter: number) =>
  (density: number): Look =>
  (box) => {
    const length = box.width / box.height;
    const characters = Math.max(
      density * length + MARGIN_CHARACTERS,
      Math.min(PRICE_CHARACTERS, NARROWEST_DENSITY * length),
    );
    const steps = Math.max(LEAST_STEPS, Math.round(stepsPerCharacter * characters));
    return cropOf(box, { width: STEP_WIDTH * Math.min(MOST_STEPS, steps), height });
  };

export const quickLook = look(QUICK_HEIGHT, STEPS_PER_CHARACTER);
export const carefulLook = look(CAREFUL_HEIGHT, ROOMY_STEPS_PER_CHARACTER);
