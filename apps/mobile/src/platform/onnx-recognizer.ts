import { createRecognizer } from '@tallyslip/ocr';
import { onnxText } from '../../modules/text-recognition';
import { pageCountOf, withPageImage } from './pages';

export const onnxRecognizer = createRecognizer({
  alphabet: () => onnxText().alphabet(),
  countPages: pageCountOf,
  openPage: (uri, page, maxPixels) =>
    withPageImage({ uri, page, maxPixels }, (image) => onnxText().openImage(image.uri)),
  detect: (pageId, crop) => onnxText().detect(pageId, crop),
  recognize: (pageId, crops) => onnxText().recognize(pageId, crops),
  closePage: (pageId) => onnxText().closePage(pageId),
});
