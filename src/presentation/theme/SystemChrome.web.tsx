import { useEffect } from 'react';

import { usePalette, useScheme } from './ThemeScope';

/** Carries the theme to what the browser draws: its toolbar, scrollbars and pickers. */
export function SystemChrome() {
  const scheme = useScheme();
  const { background } = usePalette();
  useEffect(() => {
    document.documentElement.style.colorScheme = scheme;
    document.body.style.backgroundColor = background;
    for (const meta of document.querySelectorAll('meta[name="theme-color"]')) {
      meta.setAttribute('content', background);
    }
  }, [scheme, background]);
  return null;
}
