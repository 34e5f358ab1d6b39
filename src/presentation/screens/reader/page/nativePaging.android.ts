import { PixelRatio } from 'react-native';

/** Right-to-left paging would mirror the page numbers here, so the pages go down instead. */
export const nativePaging = {
  horizontal: false,
  enableRTL: false,
  tapUnitsPerPoint: PixelRatio.get(),
};
