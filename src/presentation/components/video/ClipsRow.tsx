import { ScrollView, View } from 'react-native';

import { strings } from '@/core/strings';
import type { Video } from '@/domain/catalog/schema';

import { useCatalog } from '../../hooks/useCatalog';
import { useClipLink } from '../../hooks/video/useClipLink';
import { Touchable } from '../common/controls/Touchable';
import { AppText } from '../common/display/AppText';
import { SectionTitle } from '../common/display/SectionTitle';
import { ClipThumbnail } from './ClipThumbnail';

/** Home draws them all at once. The Library lists the rest. */
const MOST_SHOWN = 10;

export function ClipsRow() {
  const videos = useCatalog()?.videos.slice(0, MOST_SHOWN) ?? [];
  if (videos.length === 0) return null;
  return (
    <View>
      <SectionTitle title={strings.videos.title} />
      {/* Not a FlashList, which cannot scroll back to its start from right to left. */}
      <ScrollView horizontal className="-mx-4" contentContainerClassName="gap-3 px-4 pb-2">
        {videos.map((video) => (
          <ClipCard key={video.id} video={video} />
        ))}
      </ScrollView>
    </View>
  );
}

function ClipCard({ video }: { video: Video }) {
  const { caption, ...press } = useClipLink(video);
  return (
    <Touchable
      className="w-[148px] overflow-hidden rounded-2xl border border-border bg-card"
      {...press}
    >
      <ClipThumbnail video={video} className="h-[83px] w-full" />
      <View className="px-3 py-2">
        <AppText variant="label" tone={press.disabled ? 'secondary' : 'ink'} numberOfLines={2}>
          {video.title}
        </AppText>
        <AppText variant="tiny" tone="secondary">
          {caption}
        </AppText>
      </View>
    </Touchable>
  );
}
