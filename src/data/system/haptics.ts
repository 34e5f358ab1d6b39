import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import type { Haptics } from '@/domain/ports';

export const haptics: Haptics = {
  // Some devices have no motor.
  light: () => void impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined),
};
