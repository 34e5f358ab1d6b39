import { useNavigation } from '@react-navigation/native';

import { strings } from '@/core/strings';

import { StateView } from './StateView';

/** For a link to nothing, or to something that the catalog no longer has. */
export function NotFoundView() {
  const navigation = useNavigation();
  const goHome = () => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  return (
    <StateView
      icon="compass"
      tint="muted"
      {...strings.notFound}
      action={{ label: strings.toHome, onPress: goHome }}
    />
  );
}
