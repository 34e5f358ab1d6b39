import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { toastSlice, type Toast } from '../store/toast';

export function useToast(): (toast: Toast) => void {
  const dispatch = useDispatch();
  return useCallback((toast) => void dispatch(toastSlice.actions.shown(toast)), [dispatch]);
}
