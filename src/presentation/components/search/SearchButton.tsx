import { strings } from '@/core/strings';

import { useOpenSearch } from '../../hooks/search/useOpenSearch';
import { useFocusedTestID } from '../../hooks/useFocusedTestID';
import { IconButton } from '../common/controls/IconButton';

export function SearchButton() {
  const openSearch = useOpenSearch();
  return (
    <IconButton
      testID={useFocusedTestID('search-open')}
      icon="search"
      size={17}
      tone="primary"
      className="bg-tint"
      label={strings.search.open}
      onPress={() => openSearch()}
    />
  );
}
