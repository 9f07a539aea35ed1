const folder = require.context('../samples', false, /\.(jpg|png|pdf)$/);

/** The URL of each sample receipt, by its file's name. */
export const SAMPLE_URLS = new Map(
  folder.keys().map((key) => {
    const asset = folder<string | { uri: string }>(key);
    return [key.replace('./', ''), typeof asset === 'string' ? asset : asset.uri];
  }),
);
