import { useNavigation } from '@react-navigation/native';

/** Back, or Home where there is nothing behind. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => (navigation.canGoBack() ? navigation.goBack() : navigation.navigate('Tabs'));
}
