export { inspectPdf } from './inspectPdf';
export { prepareBook, type PreparedBook } from './prepareBook';
