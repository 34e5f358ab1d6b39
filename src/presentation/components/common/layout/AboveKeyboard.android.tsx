import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';

const FILL = { flex: 1 };

/** Android does not resize an edge-to-edge window for the keyboard. It must start at the top. */
export function AboveKeyboard({ children }: { children: ReactNode }) {
  return (
    <KeyboardAvoidingView testID="above-keyboard" behavior="padding" style={FILL}>
      {children}
    </KeyboardAvoidingView>
  );
}
