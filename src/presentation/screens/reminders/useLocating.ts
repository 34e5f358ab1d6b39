import { useRef, useState } from 'react';

import { strings } from '@/core/strings';
import type { LocateOutcome } from '@/domain/reminders/reminderService';

import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';

/** Choosing how Fajr is found. Only the latest choice reports how it went. */
export function useLocating() {
  const { reminders } = useServices();
  const toast = useToast();
  const [status, setStatus] = useState<LocateOutcome | 'locating'>();
  const choices = useRef(0);
  return {
    status,
    async locate() {
      const choice = ++choices.current;
      setStatus('locating');
      const outcome = await reminders.chooseCalculated();
      if (choice !== choices.current) return;
      setStatus(outcome);
      if (outcome === 'located') toast({ message: strings.reminders.fajr.located });
    },
    chooseManual() {
      choices.current++;
      setStatus(undefined);
      reminders.chooseManual();
    },
  };
}
