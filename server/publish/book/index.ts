export { refuseHoles } from './holes';
export { inspectPdf } from './inspectPdf';
export { prepareBook } from './prepareBook';
export type { PreparedBook } from './preparedBook';
export { findPageShift } from './shift/pageShift';
