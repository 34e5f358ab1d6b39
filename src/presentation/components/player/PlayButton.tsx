import { ActivityIndicator, View } from 'react-native';

import { strings } from '@/core/strings';
import type { ColorToken } from '@/core/theme/tokens';

import { useIsBuffering } from '../../hooks/player/usePlayback';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFocusedTestID } from '../../hooks/useFocusedTestID';
import { useServices } from '../../hooks/useServices';
import { usePalette } from '../../theme/ThemeScope';
import { Touchable } from '../common/controls/Touchable';
import { Icon } from '../common/display/Icon';

const LOOKS = {
  hero: { shape: 'h-[64px] w-[64px] bg-primary', tone: 'on-primary', size: 22 },
  mini: { shape: 'h-[48px] w-[48px]', tone: 'primary', size: 18 },
  night: { shape: 'h-[120px] w-[120px] border border-border', tone: 'secondary', size: 38 },
} satisfies Record<string, { shape: string; tone: ColorToken; size: number }>;

export function PlayButton({ look }: { look: keyof typeof LOOKS }) {
  const { playback } = useServices();
  const playing = useAppSelector((state) => state.playback.playing);
  const buffering = useIsBuffering();
  const { shape, tone, size } = LOOKS[look];
  const color = usePalette()[tone];
  return (
    <Touchable
      testID={useFocusedTestID('play-toggle')}
      aria-label={playing ? strings.player.pause : strings.player.play}
      aria-busy={buffering}
      onPress={() => playback.toggle()}
      className={`items-center justify-center rounded-full ${shape}`}
    >
      {buffering ? (
        <ActivityIndicator aria-hidden color={color} size={look === 'mini' ? 'small' : 'large'} />
      ) : (
        // A triangle looks centred only when it is a little off centre.
        <View style={{ transform: [{ translateX: playing ? 0 : size / 12 }] }}>
          <Icon name={playing ? 'pause' : 'play'} size={size} tone={tone} />
        </View>
      )}
    </Touchable>
  );
}
