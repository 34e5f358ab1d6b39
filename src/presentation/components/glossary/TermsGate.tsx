import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { strings } from '@/core/strings';
import type { Term } from '@/domain/catalog/schema';

import { useAppSelector } from '../../hooks/useAppSelector';
import { useFocusedTestID } from '../../hooks/useFocusedTestID';
import { useServices } from '../../hooks/useServices';
import { CatalogGate } from '../common/feedback/CatalogGate';
import { LoadingView, StateView } from '../common/feedback/StateView';

export type Terms = ReadonlyMap<string, Term>;

/** Reads the terms, which the launch leaves on disk, and stands in for its content meanwhile. */
export function TermsGate({ children }: { children(terms: Terms): ReactNode }) {
  const terms = useAppSelector((state) => state.catalog.terms);
  return <CatalogGate>{() => (terms ? children(terms) : <ReadingTerms />)}</CatalogGate>;
}

function ReadingTerms() {
  const { catalog } = useServices();
  const { isError, isFetching, refetch } = useQuery({
    queryKey: ['terms'],
    queryFn: () => catalog.loadTerms().then(() => true),
    networkMode: 'always',
    retry: false,
  });
  const testID = useFocusedTestID('retry');
  if (!isError || isFetching) return <LoadingView />;
  return (
    <StateView
      icon="wifi"
      title={strings.glossary.failed}
      hint={strings.glossary.failedHint}
      action={{ label: strings.retry, onPress: () => void refetch(), testID }}
    />
  );
}
