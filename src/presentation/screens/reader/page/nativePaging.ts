/** PDFKit pages right to left with true page numbers, and reports taps in points. */
export const nativePaging = { horizontal: true, enableRTL: true, tapUnitsPerPoint: 1 };
