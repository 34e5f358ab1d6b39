import { memo } from 'react';

import type { Video } from '@/domain/catalog/schema';

import { Row } from '../../components/Row';
import { DownloadButton } from '../downloads/DownloadButton';
import { ClipThumbnail } from './ClipThumbnail';
import { useClipLink } from './useClipLink';

export const ClipRow = memo(function ClipRow({ video }: { video: Video }) {
  return (
    <Row
      title={video.title}
      leading={<ClipThumbnail video={video} className="h-[54px] w-[96px] rounded-lg" />}
      trailing={<DownloadButton type="video" id={video.id} />}
      {...useClipLink(video)}
    />
  );
});
