import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { strings } from '@/core/strings';

import { LoadingView, StateView } from '../../../components/common/feedback/StateView';

/** Stands in for its content until one of a book's files has arrived. */
export function FileGate<T>(props: { file: UseQueryResult<T>; children(data: T): ReactNode }) {
  const { data, isError, isFetching, refetch } = props.file;
  if (data !== undefined) return props.children(data);
  if (!isError || isFetching) return <LoadingView />;
  return (
    <StateView
      icon="wifi"
      tint="muted"
      title={strings.reader.loadFailed}
      hint={strings.reader.loadFailedHint}
      action={{ label: strings.retry, onPress: () => void refetch(), testID: 'retry-file' }}
    />
  );
}
