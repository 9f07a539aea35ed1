import type { Sample } from '../samples/receipts';

const assets = require.context('../samples', false, /\.(jpg|pdf)$/);

export function urlOf({ file }: Sample): string {
  // Metro gives an image with its size, and any other file as a plain URL.
  const asset = assets<string | { uri: string }>(`./${file}`);
  return typeof asset === 'string' ? asset : asset.uri;
}
