import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';

import { useAppSelector } from '../hooks/useAppSelector';
import { useServices } from '../hooks/useServices';
import { toastSlice } from '../store/toast';
import { AppText } from './AppText';
import { StorageNotice } from './StorageNotice';
import { Touchable } from './Touchable';

const SHOWN_MS = { plain: 3000, withAction: 8000 };

/** Toasts and storage notices, over everything else. `layer` is 0 for the app, 1 for a sheet on it. */
export function Messages({ layer }: { layer: number }) {
  const { top } = useSafeAreaInsets();
  const onTop = useAppSelector((state) => state.toast.sheets === layer);
  if (!onTop) return null;
  return (
    <View
      pointerEvents="box-none"
      className="absolute w-full max-w-column gap-2 self-center px-4"
      style={{ top: top + 64 }}
    >
      <StorageNotice />
      <ToastView />
    </View>
  );
}

function ToastView() {
  const { clock } = useServices();
  const dispatch = useDispatch();
  const toast = useAppSelector((state) => state.toast.shown);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const shownMs = toast.action ? SHOWN_MS.withAction : SHOWN_MS.plain;
    return clock.after(shownMs, () => dispatch(toastSlice.actions.dismissed()));
  }, [toast, clock, dispatch]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <View
      role="status"
      testID="toast"
      pointerEvents={action ? 'auto' : 'none'}
      className="min-h-[48px] flex-row items-center gap-3 rounded-2xl bg-ink px-4"
    >
      <AppText tone="background" className="flex-1 py-2">
        {message}
      </AppText>
      {action && (
        <Touchable
          testID="toast-action"
          className="min-h-[48px] min-w-[44px] items-center justify-center"
          onPress={() => {
            dispatch(toastSlice.actions.dismissed());
            action.onPress();
          }}
        >
          <AppText variant="strong" tone="tint" className="underline">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}
