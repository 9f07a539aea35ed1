import type { Person } from './types';

/** `light` carries white text and `dark` carries near-black text, both at AA contrast. */
export const PERSON_COLORS = [
  { light: '#2459C4', dark: '#8DB2FF' },
  { light: '#B4470F', dark: '#FFA572' },
  { light: '#8337B8', dark: '#D2A1F7' },
  { light: '#0B7285', dark: '#5FD0E3' },
  { light: '#B82A69', dark: '#FF94C2' },
  { light: '#566F0C', dark: '#B5D45C' },
  { light: '#85600A', dark: '#EDC55C' },
  { light: '#4C5A73', dark: '#B0BDD6' },
  { light: '#B52F2F', dark: '#FF9A94' },
  { light: '#1D7540', dark: '#76D99B' },
  { light: '#5246C9', dark: '#B3ACFF' },
  { light: '#7A5140', dark: '#DDB5A2' },
] as const;

export const personColor = ({ sortOrder }: Pick<Person, 'sortOrder'>) =>
  PERSON_COLORS[sortOrder % PERSON_COLORS.length] ?? PERSON_COLORS[0];
