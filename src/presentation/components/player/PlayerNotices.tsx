import { useNavigation } from '@react-navigation/native';

import { strings } from '@/core/strings';
import type { Track } from '@/domain/catalog/schema';

import { useAppSelector } from '../../hooks/useAppSelector';
import { useFocusedTestID } from '../../hooks/useFocusedTestID';
import { useServices } from '../../hooks/useServices';
import { useTrackProgress } from '../../hooks/useTrackProgress';
import { Notice } from '../common/feedback/Notice';

/** Blames the connection only when it is gone, and the file only when the server answers. */
export function InterruptionNotice() {
  const { playback } = useServices();
  const { interrupted, unplayable, playing } = useAppSelector((state) => state.playback);
  const online = useAppSelector((state) => state.connection.online);
  const testID = useFocusedTestID('retry');
  if (!interrupted) return null;
  const words = strings.player;
  const waiting = playing && !online ? words.waitingForConnection : words.interrupted;
  return (
    <Notice
      testID="playback-interrupted"
      tint="error"
      icon={online ? 'exclamation-circle' : 'wifi'}
      message={unplayable && online ? words.unplayable : waiting}
      action={{ label: strings.retry, onPress: () => playback.retry(), testID }}
    />
  );
}

/** It only stands there: the lesson plays on, and a sleeper is not woken. */
export function CertificateOffer({ track }: { track: Track }) {
  const navigation = useNavigation();
  const testID = useFocusedTestID('offer-certificate');
  if (useTrackProgress(track.id).percent < 100) return null;
  return (
    <Notice
      tint="primary"
      icon="award"
      message={strings.tracks.finished(track.title)}
      action={{
        label: strings.tracks.issueCertificate,
        onPress: () => navigation.navigate('Certificate', { id: track.id }),
        testID,
      }}
    />
  );
}
