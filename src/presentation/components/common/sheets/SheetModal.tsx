import type { ReactNode } from 'react';
import { Modal } from 'react-native';

import { SHEET_ANIMATION } from './sheetAnimation';

export interface SheetWindowProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

export function SheetModal({ title, onClose, children }: SheetWindowProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={SHEET_ANIMATION}
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
