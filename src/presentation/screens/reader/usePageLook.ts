import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { isPhoneOnItsSide, type PageFit } from '@/domain/reading/viewport';

import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import { useScheme } from '../../theme/ThemeScope';

export type Fit = ReturnType<typeof useFit>;

/** A whole page is too small to read on a phone's side, so that has a choice of its own. */
export function useFit() {
  const { settings } = useServices().records;
  const upright = useAppSelector((state) => state.settings.pageFit);
  const [sideways, setSideways] = useState<PageFit>('width');
  const onItsSide = isPhoneOnItsSide(useWindowDimensions());
  const current = onItsSide ? sideways : upright;
  const other: PageFit = current === 'page' ? 'width' : 'page';
  return {
    current,
    other,
    toggle: () => (onItsSide ? setSideways(other) : void settings.patch({ pageFit: other })),
  };
}

export function useNightPage() {
  const { settings } = useServices().records;
  const nightPage = useAppSelector((state) => state.settings.nightPage);
  const dark = useScheme() === 'dark';
  const night = nightPage === 'theme' ? dark : nightPage === 'on';
  const againstTheme = dark ? 'off' : 'on';
  return {
    night,
    // Switched back to what the theme shows, it follows the theme again.
    toggle: () => void settings.patch({ nightPage: night === dark ? againstTheme : 'theme' }),
  };
}
