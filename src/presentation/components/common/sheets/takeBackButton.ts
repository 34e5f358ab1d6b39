import type { Unsubscribe } from '@/domain/observable';

/** A phone's modal gets the back button by itself. */
export const takeBackButton: (onBack: () => void) => Unsubscribe = () => () => undefined;
