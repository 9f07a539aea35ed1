export { planText } from './chat-text';
export { writeCsv } from './csv';
export { fileName } from './file-names';
export { layOutPdf, type PdfSections } from './pdf';
export { reportOf, type Report } from './report';
export { NOTICE } from './sections/notes';
export { sourceFaults, type Evidence, type SourcePage } from './sections/sources';
