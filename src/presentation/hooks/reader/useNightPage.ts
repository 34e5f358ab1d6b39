import { useScheme } from '../../theme/ThemeScope';
import { useAppSelector } from '../useAppSelector';
import { useServices } from '../useServices';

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
