import { useState } from 'react';
import { View } from 'react-native';

import { strings } from '@/core/strings';
import type { Certificate } from '@/domain/certificates/record';

import { Button } from '../../components/common/controls/Button';
import { Notice } from '../../components/common/feedback/Notice';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { CertificatePreview } from './CertificatePreview';

type Action = 'save' | 'share';

export function IssuedCertificate({ certificate }: { certificate: Certificate }) {
  const { certificates } = useServices();
  const toast = useToast();
  const [busy, setBusy] = useState<Action>();
  const [failed, setFailed] = useState(false);

  const run = async (action: Action) => {
    if (busy) return;
    setBusy(action);
    setFailed(false);
    try {
      const outcome = await certificates[action](certificate);
      if (outcome === 'saved') toast({ message: strings.certificate.saved });
    } catch {
      setFailed(true);
    }
    setBusy(undefined);
  };

  return (
    <>
      <CertificatePreview certificate={certificate} />
      {failed && (
        <Notice tint="error" icon="exclamation-circle" message={strings.certificate.failed} />
      )}
      <View className="flex-row gap-3">
        <Button
          testID="certificate-save"
          className="flex-1"
          icon="download"
          label={strings.save}
          busy={busy === 'save'}
          onPress={() => void run('save')}
        />
        <Button
          testID="certificate-share"
          className="flex-1"
          look="tinted"
          icon="share-alt"
          label={strings.share}
          busy={busy === 'share'}
          onPress={() => void run('share')}
        />
      </View>
    </>
  );
}
