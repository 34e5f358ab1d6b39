import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';

import { useAppSelector } from '../../../hooks/useAppSelector';
import { useServices } from '../../../hooks/useServices';
import { toastSlice } from '../../../store/toast';
import { TapShield } from '../controls/TapShield';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';

const SHOWN_MS = { plain: 3000, withAction: 8000 };

/** Clear of the tab bar and the mini player. */
const ABOVE_BARS = 136;

/** `layer` is 0 for the app and 1 for a sheet on it. Only the top layer draws the toast. */
export function ToastHost({ layer }: { layer: number }) {
  const { top, bottom } = useSafeAreaInsets();
  const onTop = useAppSelector((state) => state.toast.sheets === layer);
  if (!onTop) return null;
  return (
    <View
      pointerEvents="box-none"
      className="absolute w-full max-w-column self-center px-4"
      style={layer === 0 ? { bottom: bottom + ABOVE_BARS } : { top: top + 12 }}
    >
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
          <AppText variant="strong" tone="tint">
            {action.label}
          </AppText>
        </Touchable>
      )}
      {action && <TapShield key={toast.id} />}
    </View>
  );
}
