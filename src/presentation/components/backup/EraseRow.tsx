import { useState } from 'react';

import { strings } from '@/core/strings';

import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { IconChip } from '../common/display/IconChip';
import { Row } from '../common/layout/Row';
import { ConfirmSheet } from '../common/sheets/ConfirmSheet';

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
