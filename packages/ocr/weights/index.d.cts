/** The file that every engine loads: checked against its hash and, if a network, streamlined. */
export function preparedWeights(
  role: 'detection' | 'recognition' | 'alphabet',
): Promise<Uint8Array>;
