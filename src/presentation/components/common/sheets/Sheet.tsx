import { createContext, use, useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';

import { strings } from '@/core/strings';

import { useAppSelector } from '../../../hooks/useAppSelector';
import { toastSlice } from '../../../store/toast';
import { ThemeScope, useScheme } from '../../../theme/ThemeScope';
import { IconButton } from '../controls/IconButton';
import { TapShield } from '../controls/TapShield';
import { AppText } from '../display/AppText';
import { StorageNotice } from '../feedback/StorageNotice';
import { ToastHost } from '../feedback/ToastHost';
import { SheetWindow } from './SheetWindow';
import { useSheetClosing } from './useSheetClosing';

const LayerContext = createContext(0);
const FILL = { flex: 1 };
const BACKDROP = { backgroundColor: 'rgba(0, 0, 0, 0.5)' };

interface Props {
  title: string;
  onClose(): void;
  /** A tall sheet whose content brings its own scrolling, such as a long list. */
  tall?: boolean;
  children: ReactNode;
}

/**
 * Open for as long as it is rendered. Closed by the backdrop, the back button and Escape.
 * Render a second sheet inside the first.
 */
export function Sheet({ title, onClose, tall, children }: Props) {
  const scheme = useScheme();
  const { top, bottom } = useSafeAreaInsets();
  const layer = use(LayerContext) + 1;
  const onTop = useAppSelector((state) => state.toast.sheets === layer);
  const dispatch = useDispatch();
  useSheetClosing(onClose);

  useEffect(() => {
    dispatch(toastSlice.actions.sheetOpened());
    return () => void dispatch(toastSlice.actions.sheetClosed());
  }, [dispatch]);

  return (
    <SheetWindow title={title} onClose={onClose}>
      <GestureHandlerRootView style={FILL}>
        <ThemeScope scheme={scheme}>
          <KeyboardAvoidingView behavior="padding" style={[FILL, BACKDROP]}>
            <Pressable
              aria-hidden
              tabIndex={-1}
              testID="sheet-backdrop"
              onPress={onClose}
              className="grow"
              style={{ minHeight: top + 48 }}
            />
            <View
              className={`w-full max-w-column shrink self-center rounded-t-3xl bg-background ${tall ? 'h-4/5' : ''}`}
              style={{ paddingBottom: bottom }}
            >
              <View className="flex-row items-center pb-1 pe-2 ps-5 pt-3">
                <AppText role="heading" aria-level={2} variant="heading" className="flex-1">
                  {title}
                </AppText>
                <IconButton icon="times" tone="secondary" label={strings.close} onPress={onClose} />
              </View>
              <StorageNotice />
              <LayerContext value={layer}>
                {tall ? (
                  <View className="flex-1">{children}</View>
                ) : (
                  <ScrollView
                    keyboardShouldPersistTaps="handled"
                    contentContainerClassName="gap-3 px-4 pb-5 pt-1"
                  >
                    {children}
                  </ScrollView>
                )}
              </LayerContext>
            </View>
            <ToastHost layer={layer} />
          </KeyboardAvoidingView>
          <TapShield covered={!onTop} />
        </ThemeScope>
      </GestureHandlerRootView>
    </SheetWindow>
  );
}
