import { useSelector } from 'react-redux';

import type { RootState } from '../store/createStore';

export const useAppSelector = useSelector.withTypes<RootState>();
