import { createSlice, type Dispatch, type PayloadAction, type Reducer } from '@reduxjs/toolkit';

import type { Observable } from '@/domain/observable';

export type StatesOf<Sources> = {
  [Name in keyof Sources]: Sources[Name] extends Observable<infer T> ? T : never;
};

/** A slice for each of the services' states. It holds the latest value, and decides nothing. */
export function serviceSlices<Sources extends Record<string, Observable<object>>>(
  sources: Sources,
) {
  const slices = Object.entries(sources).map(([name, source]) => ({
    source,
    slice: createSlice({
      name,
      initialState: source.get(),
      reducers: { changed: (_, action: PayloadAction<object>) => action.payload },
    }),
  }));
  return {
    reducers: Object.fromEntries(
      slices.map(({ slice }) => [slice.name, slice.reducer]),
    ) as unknown as {
      [Name in keyof Sources]: Reducer<StatesOf<Sources>[Name]>;
    },
    follow(dispatch: Dispatch) {
      for (const { source, slice } of slices) {
        source.subscribe((value) => dispatch(slice.actions.changed(value)));
      }
    },
  };
}
