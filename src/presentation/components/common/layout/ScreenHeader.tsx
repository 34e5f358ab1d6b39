import type { ReactNode } from 'react';
import { View } from 'react-native';

import { strings } from '@/core/strings';

import { useGoBack } from '../../../hooks/useGoBack';
import { IconButton } from '../controls/IconButton';
import { AppText } from '../display/AppText';

interface Props {
  title: string;
  /** Shows the way back. Tabs have none. */
  back?: boolean;
  /** For a screen whose hero card holds its real title. */
  quiet?: boolean;
  /** Actions at the end of the line. */
  children?: ReactNode;
}

export function ScreenHeader({ title, back, quiet, children }: Props) {
  const goBack = useGoBack();
  return (
    <View
      className={`min-h-[64px] flex-row items-center gap-2 py-2 pe-4 ${back ? 'ps-2' : 'ps-4'}`}
    >
      {back && <IconButton icon="arrow-right" label={strings.back} onPress={goBack} />}
      <AppText
        role={quiet ? undefined : 'heading'}
        variant={quiet ? 'body' : 'title'}
        tone={quiet ? 'secondary' : 'ink'}
        numberOfLines={2}
        className="flex-1"
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}
