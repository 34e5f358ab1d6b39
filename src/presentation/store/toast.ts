import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';

export interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

interface ToastState {
  shown?: Toast & { id: string };
  /** How many sheets are open. A toast is drawn on the top one, or it would be covered. */
  sheets: number;
}

export const toastSlice = createSlice({
  name: 'toast',
  initialState: { sheets: 0 } as ToastState,
  reducers: {
    shown: {
      prepare: (toast: Toast) => ({ payload: { ...toast, id: nanoid() } }),
      reducer: (state, action: PayloadAction<Toast & { id: string }>) => {
        state.shown = action.payload;
      },
    },
    dismissed: (state) => {
      state.shown = undefined;
    },
    sheetOpened: (state) => {
      state.sheets += 1;
    },
    sheetClosed: (state) => {
      state.sheets -= 1;
    },
  },
});
