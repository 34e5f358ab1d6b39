import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { strings } from '@/core/strings';
import type { StorageHealth } from '@/domain/storage/recordStore';

import { useAppSelector } from '../../../hooks/useAppSelector';
import { useServices } from '../../../hooks/useServices';
import { Notice } from './Notice';

function messageFor({ unsaved, unloaded, setAside, recovered, later }: StorageHealth) {
  if (unsaved) return strings.storage.unsaved;
  if (unloaded) return strings.storage.unloaded;
  if (setAside > 0) return strings.storage.setAside(setAside);
  if (later) return strings.storage.later;
  return recovered ? strings.storage.recovered : undefined;
}

/** Tells of a save that failed, and of records that were damaged or recovered. */
export function StorageNotice() {
  const { storage } = useServices();
  const health = useAppSelector((state) => state.storage);
  const message = messageFor(health);
  if (!message) return null;
  return (
    <View className="w-full max-w-column self-center px-4 py-2">
      {health.unsaved || health.unloaded ? (
        <Notice
          testID="save-failed"
          tint="error"
          icon="exclamation-triangle"
          message={message}
          action={{
            label: strings.retry,
            onPress: () => void storage.catchUp(),
            testID: 'retry-save',
          }}
        />
      ) : (
        <Notice
          tint="mark"
          icon="life-ring"
          message={message}
          action={{ label: strings.ok, onPress: () => storage.dismissNotices() }}
        />
      )}
    </View>
  );
}

/** Puts the notice above the screens, where it covers none of their controls. */
export function UnderStorageNotice({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  // An open sheet shows the notice itself.
  const shown = useAppSelector(({ storage, toast }) => !!messageFor(storage) && toast.sheets === 0);
  const remaining = useMemo(() => (shown ? { ...insets, top: 0 } : insets), [insets, shown]);
  return (
    <>
      {shown && (
        <View className="bg-background" style={{ paddingTop: insets.top }}>
          <StorageNotice />
        </View>
      )}
      <SafeAreaInsetsContext.Provider value={remaining}>{children}</SafeAreaInsetsContext.Provider>
    </>
  );
}
