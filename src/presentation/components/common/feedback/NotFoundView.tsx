import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { strings } from '@/core/strings';

import { useAppSelector } from '../../../hooks/useAppSelector';
import { useServices } from '../../../hooks/useServices';
import { ConnectView } from './CatalogGate';
import { LoadingView, StateView } from './StateView';

/** For an item that the catalog lacks. A link may be newer than the cache, so the server is asked. */
export function NotFoundView() {
  const { connection } = useServices();
  const online = useAppSelector((state) => state.connection.online);
  const [asked, setAsked] = useState(false);
  useEffect(() => void connection.check().then(() => setAsked(true)), [connection]);
  if (!asked) return <LoadingView />;
  return online ? <DeadLinkView /> : <ConnectView />;
}

export function DeadLinkView() {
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
