// Dialogs nest safely in a browser, and each keeps the keyboard's focus to itself.
export { SheetModal as SheetWindow } from './SheetModal';
