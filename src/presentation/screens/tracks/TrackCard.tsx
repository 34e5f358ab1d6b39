import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { counted } from '@/core/format/count';
import { strings } from '@/core/strings';
import { nouns } from '@/core/strings/nouns';
import type { Track } from '@/domain/catalog/schema';

import { Touchable } from '../../components/common/controls/Touchable';
import { AppText } from '../../components/common/display/AppText';
import { IconChip } from '../../components/common/display/IconChip';
import { Pill } from '../../components/common/display/Pill';
import { ProgressBar } from '../../components/common/display/ProgressBar';
import { Card } from '../../components/common/layout/Card';
import { useIsCertified } from '../../hooks/certificate/useIsCertified';
import { useTrackProgress } from '../../hooks/useTrackProgress';

const ICONS = ['star-and-crescent', 'seedling', 'mosque'] as const;

export function TrackCard({ track, index }: { track: Track; index: number }) {
  const navigation = useNavigation();
  const { total, percent } = useTrackProgress(track.id);
  const certified = useIsCertified(track.id);
  const open = () =>
    navigation.navigate('Tabs', {
      screen: 'Tracks',
      params: { screen: 'Track', params: { id: track.id } },
    });
  return (
    <Card>
      <Touchable testID={`track-${track.id}`} onPress={open} className="gap-3 rounded-2xl p-4">
        <View className="flex-row items-center gap-3">
          <IconChip icon={ICONS[index] ?? 'layer-group'} />
          <View className="flex-1">
            <AppText variant="heading">{track.title}</AppText>
            <AppText variant="caption" tone="secondary">
              {counted(total, nouns.lesson)}
            </AppText>
          </View>
          <AppText variant="heading" tone="primary">
            {strings.percent(percent)}
          </AppText>
        </View>
        {track.description !== '' && (
          <AppText variant="caption" tone="secondary" numberOfLines={3}>
            {track.description}
          </AppText>
        )}
        <ProgressBar percent={percent} />
        {certified && (
          <Pill icon="award" tint="mark" label={strings.tracks.certified} className="self-start" />
        )}
      </Touchable>
    </Card>
  );
}
