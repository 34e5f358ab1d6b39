import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';

import { takeBackButton } from './takeBackButton';

/** Closes a sheet by the back button, and when a link or the history replaces its screen. */
export function useSheetClosing(onClose: () => void): void {
  const navigator = use(NavigationContainerRefContext);
  const close = useEffectEvent(onClose);
  useEffect(() => takeBackButton(() => close()), []);
  useEffect(() => {
    const screen = navigator?.getCurrentRoute()?.key;
    return navigator?.addListener('state', () => {
      if (navigator.getCurrentRoute()?.key !== screen) close();
    });
  }, [navigator]);
}
