import { PDFiumLibrary } from '@hyzyla/pdfium';

export interface PdfPage {
  /** In points. */
  width: number;
  height: number;
  /** In reading order, with each run of white space as one space. */
  text: string;
  imageCount: number;
}

/** What a PDF viewer finds in a file: each page, and the text and images of all of them. */
export async function readPdf(bytes: Uint8Array) {
  const library = await PDFiumLibrary.init();
  const document = await library.loadDocument(bytes);
  const pages = [...document.pages()].map((page): PdfPage => {
    const { originalWidth, originalHeight } = page.getOriginalSize();
    return {
      width: originalWidth,
      height: originalHeight,
      text: page.getText().replace(/\s+/g, ' '),
      imageCount: [...page.objects()].filter(({ type }) => type === 'image').length,
    };
  });
  document.destroy();
  library.destroy();
  return {
    pages,
    text: pages.map(({ text }) => text).join(' '),
    imageCount: pages.reduce((total, { imageCount }) => total + imageCount, 0),
  };
}
