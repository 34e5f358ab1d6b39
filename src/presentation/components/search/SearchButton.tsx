import { useNavigation } from '@react-navigation/native';

import { strings } from '@/core/strings';

import { useFocusedTestID } from '../../hooks/useFocusedTestID';
import { IconButton } from '../common/controls/IconButton';

export function SearchButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      testID={useFocusedTestID('search-open')}
      icon="search"
      size={17}
      tone="primary"
      className="bg-tint"
      label={strings.search.open}
      onPress={() => navigation.navigate('Search')}
    />
  );
}
