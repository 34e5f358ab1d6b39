import { useIsFocused } from '@react-navigation/native';

/** For a control that stands on two screens, both of which stay mounted. */
export function useFocusedTestID(testID: string): string | undefined {
  return useIsFocused() ? testID : undefined;
}
