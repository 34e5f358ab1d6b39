import type { Track } from '@/domain/catalog/schema';

import { CertificateOffer } from '../../components/player/PlayerNotices';
import { useIsCertified } from '../../hooks/certificate/useIsCertified';

/** A track may have ended behind a locked screen, or under another one. */
export function UnclaimedCertificates({ tracks }: { tracks: readonly Track[] }) {
  return tracks.map((track) => <Unclaimed key={track.id} track={track} />);
}

function Unclaimed({ track }: { track: Track }) {
  return useIsCertified(track.id) ? null : <CertificateOffer track={track} />;
}
