import { DeadLinkView } from '../../components/common/feedback/NotFoundView';
import { Screen } from '../../components/common/layout/Screen';

export function NotFoundScreen() {
  return (
    <Screen>
      <DeadLinkView />
    </Screen>
  );
}
