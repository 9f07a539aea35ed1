const SHARED_STYLE = `
  * { margin: 0; box-sizing: border-box }
  .row { display: flex; justify-content: space-between }
  .total { font-weight: bold; font-size: 1.25em }`;

/** Fills its parent with an SVG filter's pattern. */
const texture = (name: string, filter: string) =>
  `<svg class="${name}"><filter id="${name}" color-interpolation-filters="sRGB">${filter}</filter>
   <rect width="100%" height="100%" filter="url(#${name})"/></svg>`;

const noise = (frequency: string, octaves: number, seed: number) =>
  `<feTurbulence type="fractalNoise" baseFrequency="${frequency}" numOctaves="${octaves}" seed="${seed}"/>`;

const GREY = '<feColorMatrix values="1 0 0 0 0  1 0 0 0 0  1 0 0 0 0  0 0 0 0 1"/>';
const SIDE_LIGHT = `<feDiffuseLighting surfaceScale="11" diffuseConstant="1.1">
  <feDistantLight azimuth="235" elevation="62"/></feDiffuseLighting><feGaussianBlur stdDeviation="5"/>`;

const TABLES = [
  { color: '#6b4429', tilt: -2.2 },
  { color: '#b08a5c', tilt: 1.6 },
  { color: '#34474a', tilt: 3.1 },
];

export const PHOTO_SIZE = { width: 960, height: 1280 };

/** A till slip on a table, as a hand-held phone sees it. */
export function photoOf(printOut: string, seed: number): string {
  const { color, tilt } = TABLES[seed % TABLES.length]!;
  return `<!doctype html><style>${SHARED_STYLE}
    body { height: 100vh; overflow: hidden; display: grid; place-items: center; background: ${color} }
    svg, .light { position: absolute; inset: 0; width: 100%; height: 100% }
    .wood { mix-blend-mode: overlay; opacity: .45 }
    .creases { mix-blend-mode: multiply }
    .grain { mix-blend-mode: overlay; opacity: .25 }
    .light { background: radial-gradient(circle at 35% 28%, #ffe9c210 35%, #0006 115%) }
    .shadow { filter: drop-shadow(8px 14px 12px #0009) blur(.45px) }
    main { width: 660px; padding: 64px 42px 76px; background: #faf8f2; color: #2d2c33;
      font: 27px/1.5 'DejaVu Sans Mono', Menlo, monospace; white-space: pre;
      transform: perspective(2400px) rotateX(6deg) rotate(${tilt}deg);
      mask: conic-gradient(from 135deg at top, #000 90deg, #0000 0) top / 12px 51% repeat-x,
        conic-gradient(from -45deg at bottom, #000 90deg, #0000 0) bottom / 12px 51% repeat-x }
    h1 { font-size: 1.6em }
    h1, .centred { text-align: center }
    hr { margin: 18px 0; border: 0; border-top: 2px dashed #666 }
  </style>
  ${texture('wood', noise('.09 .0025', 4, seed) + GREY)}
  <div class="shadow"><main>${printOut}${texture('creases', noise('.002 .004', 2, seed) + SIDE_LIGHT)}</main></div>
  <div class="light"></div>
  ${texture('grain', noise('.7', 1, seed) + GREY)}`;
}

export const invoiceOf = (printOut: string): string => `<!doctype html><style>${SHARED_STYLE}
    @page { size: letter; margin: 72pt }
    body { font: 12pt/1.6 'Liberation Sans', Helvetica, sans-serif; color: #222 }
    h1 { font: 28pt/1.6 'Liberation Serif', Times, serif; color: #2b4a5e }
    h2 { margin-top: 28pt; font-size: 12pt; color: #2b4a5e; border-bottom: 1.5pt solid }
    p.row { padding: 6pt 0; border-bottom: .5pt solid #ccc }
    footer { margin-top: 28pt; color: #666 }
  </style>${printOut}`;
