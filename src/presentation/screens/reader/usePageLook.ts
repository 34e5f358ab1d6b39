import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import { useScheme } from '../../theme/ThemeScope';

export function usePageLook() {
  const { settings } = useServices().records;
  const fit = useAppSelector((state) => state.settings.pageFit);
  const nightPage = useAppSelector((state) => state.settings.nightPage);
  const dark = useScheme() === 'dark';
  const night = nightPage === 'theme' ? dark : nightPage === 'on';
  const otherFit = fit === 'page' ? 'width' : 'page';
  const againstTheme = dark ? 'off' : 'on';
  return {
    fit,
    otherFit,
    night,
    switchFit: () => void settings.patch({ pageFit: otherFit }),
    // Switched back to what the theme shows, it follows the theme again.
    switchNight: () => void settings.patch({ nightPage: night === dark ? againstTheme : 'theme' }),
  } as const;
}
