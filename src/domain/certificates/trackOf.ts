import type { Catalog } from '../catalog/catalog';
import type { Track } from '../catalog/schema';
import type { Certificate } from './record';

/**
 * The track that a certificate was earned in. Publishing into an empty data folder can change a
 * track's id, or give it to another track, so the id alone is the last resort.
 */
export function trackOf(certificate: Certificate, catalog: Catalog): Track | undefined {
  const { trackId, trackTitle, lessonIds = [], totalSec } = certificate;
  const byId = catalog.track(trackId);
  if (byId?.title === trackTitle) return byId;

  const earned = new Set(lessonIds);
  const lessonsIn = ({ id }: Track) => catalog.lessonsOfTrack(id);
  const earnedIn = (track: Track) => lessonsIn(track).filter(({ id }) => earned.has(id)).length;
  const byLessons = catalog.tracks.find((track) => earnedIn(track) > earned.size / 2);
  if (byLessons) return byLessons;

  // Another catalog, such as the sample, may have a quite different track under the same title.
  const isAlike = (track: Track) => {
    const ratio = lessonsIn(track).reduce((sum, l) => sum + l.durationSec, 0) / totalSec;
    return earnedIn(track) > 0 || (ratio > 1 / 2 && ratio < 2);
  };
  const byTitle = catalog.tracks.filter((track) => track.title === trackTitle && isAlike(track));
  const candidates = byId ? [byId, ...byTitle] : byTitle;
  return candidates.length === 1 ? candidates[0] : undefined;
}
