import { ActivityIndicator, View } from 'react-native';

import { strings } from '@/core/strings';

import { usePalette } from '../../../theme/ThemeScope';
import { Button } from '../controls/Button';
import { AppText } from '../display/AppText';
import type { IconName } from '../display/Icon';
import { IconChip } from '../display/IconChip';
import type { Tint } from '../display/tints';

const FRAME = 'grow items-center justify-center gap-2 px-8 py-10';

interface Props {
  icon: IconName;
  tint?: Tint;
  title: string;
  /** What to do next. */
  hint?: string;
  action?: { label: string; onPress(): void; busy?: boolean; testID?: string };
}

/** An empty, offline or error state. */
export function StateView({ icon, tint, title, hint, action }: Props) {
  return (
    <View className={FRAME}>
      <IconChip icon={icon} tint={tint} large />
      <AppText variant="heading" align="center" className="mt-2">
        {title}
      </AppText>
      {hint && (
        <AppText tone="secondary" align="center">
          {hint}
        </AppText>
      )}
      {action && <Button className="mt-3 min-w-[180px]" {...action} />}
    </View>
  );
}

export function LoadingView({ label = strings.loading }: { label?: string }) {
  const { primary } = usePalette();
  return (
    <View className={FRAME}>
      <ActivityIndicator aria-label={label} size="large" color={primary} />
      <AppText tone="secondary" align="center">
        {label}
      </AppText>
    </View>
  );
}

export function NoResultsView() {
  return (
    <StateView icon="search" tint="muted" title={strings.noResults} hint={strings.noResultsHint} />
  );
}
