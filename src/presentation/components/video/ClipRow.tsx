import { memo } from 'react';

import type { Video } from '@/domain/catalog/schema';

import { useClipLink } from '../../hooks/video/useClipLink';
import { Row } from '../common/layout/Row';
import { DownloadButton } from '../downloads/DownloadButton';
import { ClipThumbnail } from './ClipThumbnail';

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
