import { DeadLinkView } from '../../components/NotFoundView';
import { Screen } from '../../components/Screen';

export function NotFoundScreen() {
  return (
    <Screen>
      <DeadLinkView />
    </Screen>
  );
}
