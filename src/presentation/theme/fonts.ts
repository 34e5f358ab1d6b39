import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';

import { FONTS } from '@/core/theme/tokens';

import { ICON_FONT } from '../components/common/display/Icon';

export const APP_FONTS = {
  [FONTS.regular]: IBMPlexSansArabic_400Regular,
  [FONTS.strong]: IBMPlexSansArabic_600SemiBold,
  ...ICON_FONT,
};
