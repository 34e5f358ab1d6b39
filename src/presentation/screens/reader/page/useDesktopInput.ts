import type { RefObject } from 'react';
import type { View } from 'react-native';

import type { PageMotion } from './PageMotion';

/** Phones have no keys or wheel to listen to. */
export function useDesktopInput(
  _motion: PageMotion,
  _stage: RefObject<View | null>,
  _on: boolean,
) {}
