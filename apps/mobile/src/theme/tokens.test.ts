import { PERSON_COLORS } from '@tallyslip/core';
import { describe, expect, it } from 'vitest';
import { PALETTES } from './tokens';

function luminance(hex) {
  const [r, g, b] = hex.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}
const contrast = (a, b) => Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a));

describe.each(Object.entries(PALETTES))('the %s palette', (scheme, colors) => {
  it('names the same colours as the other', () => {
    expect(Object.keys(colors)).toEqual(Object.keys(PALETTES.light));
  });

  it('keeps every text colour at AA contrast on every ground that it is used on', () => {
    const grounds = ['background', 'surface', 'sunken', 'accentSoft', 'warningSoft', 'dangerSoft'];
    const inks = ['text', 'muted', 'accent', 'warning', 'danger'];
    const pairs = [
      ...inks.flatMap((ink) => grounds.map((ground) => [ink, ground])),
      ['onAccent', 'accent'],
      ['onHero', 'hero'],
      ['onHeroMuted', 'hero'],
    ];
    expect(pairs.filter(([ink, ground]) => contrast(colors[ink], colors[ground]) < 4.5)).toEqual(
      [],
    );
  });

  it('keeps initials readable on every person’s colour', () => {
    expect(PERSON_COLORS.filter((color) => contrast(color[scheme], colors.onAccent) < 4.5)).toEqual(
      [],
    );
  });
});
