import { useState } from 'react';

import { strings } from '@/core/strings';

import { Touchable } from '../../components/common/controls/Touchable';
import { AppText } from '../../components/common/display/AppText';
import { Icon } from '../../components/common/display/Icon';
import { useQuickMark } from '../../hooks/player/useMarkMoment';

/** It opens no sheet and shows no toast, either of which would light up the room. */
export function NightMark() {
  const quickMark = useQuickMark();
  const [confirmation, setConfirmation] = useState<string>();
  return (
    <>
      <Touchable
        testID="night-bookmark"
        aria-label={strings.player.addBookmark}
        onPress={() => setConfirmation(quickMark())}
        className="min-h-[72px] w-full max-w-[336px] flex-row items-center justify-center gap-3 rounded-3xl border border-border"
      >
        <Icon name="bookmark" size={22} tone="secondary" />
        <AppText variant="heading" tone="secondary">
          {strings.player.addBookmark}
        </AppText>
      </Touchable>
      <AppText
        variant="caption"
        tone="secondary"
        align="center"
        aria-live="polite"
        className="-mt-3 min-h-[22px]"
      >
        {confirmation}
      </AppText>
    </>
  );
}
