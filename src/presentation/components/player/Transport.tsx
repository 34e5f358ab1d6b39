import { View } from 'react-native';

import { strings } from '@/core/strings';

import { IconButton } from '../common/controls/IconButton';
import { LeftToRight } from '../common/layout/LeftToRight';
import { PlayButton } from './PlayButton';
import { SkipButton } from './SkipButton';
import { useCanOpen } from '../../hooks/downloads/useCanOpen';
import { useCatalog } from '../../hooks/useCatalog';
import { useServices } from '../../hooks/useServices';

const words = strings.player;

export function Transport({ lessonId }: { lessonId: string }) {
  return (
    <LeftToRight>
      <View className="w-full max-w-[400px] flex-row items-center justify-between self-center">
        <NeighbourButton lessonId={lessonId} step={-1} />
        <SkipButton way="back" look="hero" />
        <PlayButton look="hero" />
        <SkipButton way="forward" look="hero" />
        <NeighbourButton lessonId={lessonId} step={1} />
      </View>
    </LeftToRight>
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
