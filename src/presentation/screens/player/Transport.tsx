import { View } from 'react-native';

import { strings } from '@/core/strings';
import { SKIP_SEC } from '@/domain/playback/rules';

import { IconButton } from '../../components/common/controls/IconButton';
import { Touchable } from '../../components/common/controls/Touchable';
import { AppText } from '../../components/common/display/AppText';
import { Icon } from '../../components/common/display/Icon';
import { LeftToRight } from '../../components/common/layout/LeftToRight';
import { PlayButton } from '../../components/player/PlayButton';
import { useCanOpen } from '../../hooks/downloads/useCanOpen';
import { useCatalog } from '../../hooks/useCatalog';
import { useFocusedTestID } from '../../hooks/useFocusedTestID';
import { useServices } from '../../hooks/useServices';

const words = strings.player;

export function Transport({ lessonId }: { lessonId: string }) {
  return (
    <LeftToRight>
      <View className="w-full max-w-[400px] flex-row items-center justify-between self-center">
        <NeighbourButton lessonId={lessonId} step={-1} />
        <SkipButton way="back" />
        <PlayButton look="hero" />
        <SkipButton way="forward" />
        <NeighbourButton lessonId={lessonId} step={1} />
      </View>
    </LeftToRight>
  );
}

function SkipButton({ way }: { way: keyof typeof SKIP_SEC }) {
  const { playback } = useServices();
  return (
    <Touchable
      testID={useFocusedTestID(`skip-${way}`)}
      aria-label={words[way](SKIP_SEC[way])}
      onPress={() => playback.skip(way)}
      className="min-h-[56px] w-[52px] items-center justify-center rounded-xl pt-2"
    >
      <Icon name={way === 'back' ? 'undo' : 'redo'} size={24} />
      <AppText variant="caption" tone="secondary" align="center">
        {SKIP_SEC[way]}
      </AppText>
    </Touchable>
  );
}

function NeighbourButton({ lessonId, step }: { lessonId: string; step: 1 | -1 }) {
  const { playback } = useServices();
  const neighbour = useCatalog()?.neighbourOf(lessonId, step);
  const canOpen = useCanOpen(neighbour?.id ?? lessonId);
  const name = step === 1 ? 'next' : 'previous';
  return (
    <IconButton
      testID={`${name}-lesson`}
      icon={step === 1 ? 'step-forward' : 'step-backward'}
      tone="secondary"
      label={words[name]}
      disabled={!neighbour || !canOpen}
      onPress={() => playback.playNeighbour(step)}
    />
  );
}
