import { strings } from '@/core/strings';

import { useAppSelector } from '../hooks/useAppSelector';
import { useServices } from '../hooks/useServices';
import { Notice } from './Notice';

/** Tells of a save that failed, and of records that were damaged or recovered. */
export function StorageNotice() {
  const { storage } = useServices();
  const { unsaved, unloaded, setAside, recovered } = useAppSelector((state) => state.storage);
  if (unsaved || unloaded) {
    return (
      <Notice
        testID="save-failed"
        tint="error"
        icon="exclamation-triangle"
        message={unsaved ? strings.storage.unsaved : strings.storage.unloaded}
        action={{ label: strings.retry, onPress: () => void storage.catchUp() }}
      />
    );
  }
  if (setAside === 0 && !recovered) return null;
  return (
    <Notice
      tint="mark"
      icon="life-ring"
      message={setAside > 0 ? strings.storage.setAside(setAside) : strings.storage.recovered}
      action={{ label: strings.ok, onPress: () => storage.dismissNotices() }}
    />
  );
}
