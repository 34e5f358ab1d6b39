import { useState } from 'react';

import { strings } from '@/core/strings';
import type { OutgoingDocument } from '@/domain/backup/documents';

import { useServices } from '../useServices';
import { useToast } from '../useToast';

type Way = 'save' | 'share';

/** Saves or shares a document, and tells the learner how it went. `sending` is the way in use. */
export function useSendDocument(make: () => Promise<OutgoingDocument | undefined>) {
  const { documents } = useServices();
  const toast = useToast();
  const [sending, setSending] = useState<Way>();

  async function send(way: Way) {
    // Android throws if a share sheet is already open.
    if (sending) return;
    setSending(way);
    try {
      const document = await make();
      const outcome = document && (await documents[way](document));
      if (outcome === 'saved') toast({ message: strings.backup.file.saved });
    } catch {
      toast({ message: strings.backup.file.failed });
    }
    setSending(undefined);
  }

  return { sending, send };
}
