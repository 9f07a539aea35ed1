/** A list of choices with one of them put in or taken out. */
export const withChoice = <T>(chosen: readonly T[], item: T, isChosen: boolean): T[] => [
  ...chosen.filter((other) => other !== item),
  ...(isChosen ? [item] : []),
];
