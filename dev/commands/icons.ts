// Draws the mark, and writes the store icon, Android's adaptive icon and the splash image from it.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const SIDE = 1024;
const GREEN = '#0C6650';
const TEETH = 6;

/** A receipt slip with a torn edge. The tally is cut out, so one image serves any background. */
function mark(scale: number): string {
  const tornEdge = 'l-42 -46 l-42 46 '.repeat(TEETH);
  const strokes = [-114, -38, 38, 114].map((x) => `M${x} -190 V60`).join(' ');
  return `
    <mask id="slip">
      <g transform="translate(${SIDE / 2} ${SIDE / 2}) scale(${scale})" stroke-linecap="round">
        <path d="M-252 -284 q0 -44 44 -44 H208 q44 0 44 44 V328 ${tornEdge} Z"
              fill="white" stroke="white" stroke-width="16" stroke-linejoin="round"/>
        <path d="${strokes} M-172 14 L172 -144" stroke="black" stroke-width="34"/>
        <path d="M-160 176 H160" stroke="black" stroke-width="18" stroke-dasharray="20 40"/>
      </g>
    </mask>
    <rect width="${SIDE}" height="${SIDE}" fill="white" mask="url(#slip)"/>`;
}

const draw = (content: string) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}">${content}</svg>`,
    ),
  );

// A launcher may show only a circle of 61% of an adaptive icon's side.
const images = {
  'icon.png': draw(mark(1)).flatten({ background: GREEN }),
  'adaptive-icon.png': draw(mark(0.66)),
  'splash-icon.png': draw(`<circle cx="50%" cy="50%" r="50%" fill="${GREEN}"/>${mark(0.88)}`),
};

for (const [name, image] of Object.entries(images)) {
  const path = fileURLToPath(new URL(`../../apps/mobile/assets/${name}`, import.meta.url));
  await image.png({ compressionLevel: 9 }).toFile(path);
  console.log(`Wrote apps/mobile/assets/${name}`);
}
