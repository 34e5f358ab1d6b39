import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { strings } from '@/core/strings';
import type { Certificate } from '@/domain/certificates/record';

import { CertificateRows } from '../../components/certificate/CertificateRows';
import { Button } from '../../components/common/controls/Button';
import { SectionTitle } from '../../components/common/display/SectionTitle';
import { CatalogGate } from '../../components/common/feedback/CatalogGate';
import { NotFoundView } from '../../components/common/feedback/NotFoundView';
import { StateView } from '../../components/common/feedback/StateView';
import { Screen, ScreenScroll } from '../../components/common/layout/Screen';
import { ScreenHeader } from '../../components/common/layout/ScreenHeader';
import { useCertificatesOf } from '../../hooks/certificate/useCertificatesOf';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { useTrackProgress } from '../../hooks/useTrackProgress';
import type { ScreenProps } from '../../routes';
import { IssuedCertificate } from './IssuedCertificate';
import { NameForm } from './NameForm';

const words = strings.certificate;

export function CertificateScreen({ route, navigation }: ScreenProps<'Certificate'>) {
  const { id, certificateId } = route.params;
  const { certificates } = useServices();
  const toast = useToast();
  const finished = useTrackProgress(id).percent === 100;
  const issued = useCertificatesOf(id);
  const shown = useAppSelector((state) => state.certificates.get(certificateId ?? ''));
  const [nameToCorrect, setNameToCorrect] = useState('');
  const show = (chosen?: string) => navigation.setParams({ certificateId: chosen });
  const correct = ({ name }: Certificate) => {
    setNameToCorrect(name);
    show(undefined);
  };
  const remove = (certificate: Certificate) => {
    const undo = certificates.remove(certificate);
    toast({ message: words.removed, action: { label: strings.undo, onPress: undo } });
    if (navigation.canGoBack()) navigation.goBack();
  };
  return (
    <Screen>
      <ScreenHeader back title={words.title} />
      {shown ? (
        <ScreenScroll>
          <IssuedCertificate certificate={shown} />
          {finished && issued.includes(shown) && (
            <Button
              testID="certificate-reissue"
              look="plain"
              label={words.reissue}
              onPress={() => correct(shown)}
            />
          )}
          <Button
            testID="certificate-delete"
            look="danger"
            label={words.remove}
            onPress={() => remove(shown)}
          />
        </ScreenScroll>
      ) : (
        <ScreenScroll>
          <CatalogGate>
            {(catalog) => {
              const track = catalog.track(id);
              if (!track) return issued.length === 0 && <NotFoundView />;
              if (!finished) return <Unfinished trackId={id} />;
              return <NameForm track={track} initialName={nameToCorrect} onIssued={show} />;
            }}
          </CatalogGate>
          {issued.length > 0 && <SectionTitle title={words.earlier} />}
          <CertificateRows certificates={issued} />
        </ScreenScroll>
      )}
    </Screen>
  );
}

function Unfinished({ trackId }: { trackId: string }) {
  const navigation = useNavigation();
  const openTrack = () =>
    navigation.navigate(
      'Tabs',
      { screen: 'Tracks', params: { screen: 'Track', params: { id: trackId } } },
      { pop: true },
    );
  return (
    <StateView
      icon="award"
      tint="muted"
      title={words.unfinished}
      hint={words.unfinishedHint}
      action={{ label: words.toTrack, onPress: openTrack }}
    />
  );
}
