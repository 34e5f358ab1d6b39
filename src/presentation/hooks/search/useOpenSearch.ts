import { useNavigation } from '@react-navigation/native';

import { useServices } from '../useServices';

export function useOpenSearch(): (query?: string) => void {
  const navigation = useNavigation();
  const { search } = useServices();
  return (query = '') => {
    search.carry(query);
    navigation.navigate('Search');
  };
}
