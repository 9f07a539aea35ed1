import { createStore } from 'zustand/vanilla';

export interface Switches {
  cameraDenied: boolean;
  photosDenied: boolean;
  diskFull: boolean;
  /** The URL of the sample receipt that the next pick gives, in place of asking for a file. */
  nextSample: string | null;
}

/** The state of the pretend phone. The panel and the tests set it, and a reload resets it. */
export const switches = createStore<Switches>(() => ({
  cameraDenied: false,
  photosDenied: false,
  diskFull: false,
  nextSample: null,
}));
