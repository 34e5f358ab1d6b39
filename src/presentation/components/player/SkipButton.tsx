import { View } from 'react-native';

import { strings } from '@/core/strings';
import type { ColorToken } from '@/core/theme/tokens';
import { SKIP_SEC } from '@/domain/playback/rules';

import { useFocusedTestID } from '../../hooks/useFocusedTestID';
import { useServices } from '../../hooks/useServices';
import { Touchable } from '../common/controls/Touchable';
import { AppText, type AppTextProps } from '../common/display/AppText';
import { Icon } from '../common/display/Icon';

const LOOKS = {
  hero: { shape: 'min-h-[56px] w-[52px] rounded-xl', tone: 'ink', size: 22, text: 'caption' },
  mini: { shape: 'min-h-[48px] w-[44px] rounded-xl', tone: 'ink', size: 16, text: 'tiny' },
  night: {
    shape: 'h-[84px] w-[84px] rounded-full border border-border',
    tone: 'secondary',
    size: 26,
    text: 'caption',
  },
} satisfies Record<
  string,
  { shape: string; tone: ColorToken; size: number; text: AppTextProps['variant'] }
>;

interface Props {
  way: keyof typeof SKIP_SEC;
  look: keyof typeof LOOKS;
}

export function SkipButton({ way, look }: Props) {
  const { playback } = useServices();
  const { shape, tone, size, text } = LOOKS[look];
  return (
    <Touchable
      testID={useFocusedTestID(`skip-${way}`)}
      aria-label={strings.player[way](SKIP_SEC[way])}
      onPress={() => playback.skip(way)}
      className={`items-center justify-center ${shape}`}
    >
      <View className="pt-1.5">
        <Icon name={way === 'back' ? 'undo' : 'redo'} size={size} tone={tone} />
      </View>
      <AppText variant={text} tone="secondary" align="center" maxFontSizeMultiplier={1.4}>
        {SKIP_SEC[way]}
      </AppText>
    </Touchable>
  );
}
