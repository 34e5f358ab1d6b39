import { useState } from 'react';

import { strings } from '@/core/strings';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconChip } from '../../components/IconChip';
import { Row } from '../../components/Row';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';

const words = strings.backup.erase;

export function EraseRow() {
  const { eraseEverything } = useServices();
  const toast = useToast();
  const [step, setStep] = useState<'asking' | 'erasing' | 'failed'>();

  async function erase() {
    setStep('erasing');
    if (!(await eraseEverything())) return setStep('failed');
    setStep(undefined);
    toast({ message: words.done });
  }

  return (
    <>
      <Row
        testID="erase-all"
        title={words.title}
        caption={words.hint}
        leading={<IconChip icon="trash-alt" tint="error" />}
        onPress={() => setStep('asking')}
      />
      {step && (
        <ConfirmSheet
          destructive
          title={step === 'failed' ? words.failed : words.question}
          message={words.warning}
          confirmLabel={step === 'failed' ? strings.retry : words.confirm}
          busy={step === 'erasing'}
          onConfirm={erase}
          onClose={() => setStep(undefined)}
        />
      )}
    </>
  );
}
