import { strings } from '@/core/strings';
import type { Mark } from '@/domain/bookmarks/mark';

import { useServices } from '../useServices';
import { useToast } from '../useToast';

const words = strings.bookmarks.sheet;

/** Sends a mark's note, with its source and its link. */
export function useShareMark(): (mark: Mark) => void {
  const { notebook, documents } = useServices();
  const toast = useToast();
  return (mark) =>
    void notebook
      .message(mark)
      .then((text) => documents.shareText(text))
      .then(
        (outcome) => outcome === 'copied' && toast({ message: words.copied }),
        () => toast({ message: words.shareFailed }),
      );
}
