import { Image, Text, View } from 'react-native';

import { hashText } from '@/core/text/hash';
import { COVER_COLORS, FONTS } from '@/core/theme/tokens';
import type { Section } from '@/domain/catalog/schema';
import { coverWords } from '@/domain/series/titles';

import { usePictureUri } from '../../hooks/downloads/usePictureUri';

const { grounds, lettering } = COVER_COLORS;

/** The publisher's picture, over a cover drawn from the title that shows until then, or instead. */
export function SeriesCover({ section, size }: { section: Section; size: number }) {
  const words = coverWords(section.title);
  const longest = Math.max(...words.split(' ').map((word) => word.length));
  const fontSize = size * Math.min(words.includes(' ') ? 0.17 : 0.22, 1.35 / longest);
  const ground = grounds[hashText(section.title) % grounds.length];
  return (
    <View
      aria-hidden
      className="overflow-hidden"
      style={{ width: size, height: size, borderRadius: size / 5, backgroundColor: ground }}
    >
      <View
        className="flex-1 items-center justify-center border"
        style={{ margin: size / 16, borderRadius: size / 7, borderColor: `${lettering}55` }}
      >
        <Text
          allowFontScaling={false}
          selectable={false}
          numberOfLines={3}
          className="text-center"
          style={{
            color: lettering,
            fontFamily: FONTS.strong,
            fontSize,
            lineHeight: fontSize * 1.5,
          }}
        >
          {words}
        </Text>
      </View>
      {section.coverUrl && <Picture path={section.coverUrl} />}
    </View>
  );
}

function Picture({ path }: { path: string }) {
  const uri = usePictureUri(path);
  return uri && <Image key={uri} source={{ uri }} className="absolute h-full w-full" />;
}
