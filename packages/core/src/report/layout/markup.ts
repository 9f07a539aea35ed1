import escapeHtml from 'escape-html';

/** Safe HTML, with the characters that it shows, by which it is measured. */
export interface Markup {
  html: string;
  shown: string;
}

/** A bare string is always escaped, so nothing typed can become HTML. */
export type Content = Markup | string;

export const toMarkup = (content: Content): Markup =>
  typeof content === 'string' ? { html: escapeHtml(content), shown: content } : content;

/** Leaves out the empty parts. */
export function joined(parts: readonly Content[], separator = ''): Markup {
  const all = parts.map(toMarkup).filter(({ html }) => html !== '');
  return {
    html: all.map(({ html }) => html).join(escapeHtml(separator)),
    shown: all.map(({ shown }) => shown).join(separator),
  };
}

export const phrase = (words: TemplateStringsArray, ...values: Content[]): Markup =>
  joined(words.flatMap((word, at) => [word, values[at] ?? '']));

const element = (tag: string) => (content: Content) => {
  const { html, shown } = toMarkup(content);
  return { html: html && `<${tag}>${html}</${tag}>`, shown };
};

export const strong = element('b');
export const muted = element('small');
/** What the organizer typed, isolated so that right-to-left text cannot reorder the figures beside it. */
export const typed = element('bdi');

export const dot = (color: string): Markup => ({
  html: `<i style="background:${color}">&NoBreak;</i>`,
  shown: '●',
});

/** The number of the page that holds a block's `anchor`, filled in once the pages are cut. */
export const pageOf = (anchor: string): Markup => ({
  html: `<a href="#${anchor}"></a>`,
  shown: '0000',
});

/** A page in another file gets no link, since that would lead nowhere. */
export const withPageNumbers = (
  html: string,
  pages: ReadonlyMap<string, number>,
  isInFile: (page: number) => boolean,
): string =>
  html.replace(/<a href="#([^"]+)">/g, (link, anchor: string) => {
    const page = pages.get(anchor)!;
    return (isInFile(page) ? link : '<a>') + page;
  });
