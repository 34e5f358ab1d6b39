import { NotFoundView } from '../../components/NotFoundView';
import { Screen } from '../../components/Screen';

export function NotFoundScreen() {
  return (
    <Screen>
      <NotFoundView />
    </Screen>
  );
}
