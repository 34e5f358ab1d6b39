import type { RefObject } from 'react';
import type { View } from 'react-native';

import type { Motion } from './motion';

/** Phones have no keys or wheel to listen to. */
export function useDesktopInput(_motion: Motion, _stage: RefObject<View | null>, _on: boolean) {}
