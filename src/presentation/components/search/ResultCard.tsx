import type { ReactNode } from 'react';
import { View } from 'react-native';

import { strings } from '@/core/strings';
import type { Snippet } from '@/domain/search/snippet';

import { useFocusedTestID } from '../../hooks/useFocusedTestID';
import { Touchable } from '../common/controls/Touchable';
import { AppText } from '../common/display/AppText';
import { Icon, type IconName } from '../common/display/Icon';
import { Card } from '../common/layout/Card';
import { SnippetText } from './SnippetText';

interface Props {
  icon: IconName;
  title: Snippet;
  /** A page or a time. */
  place?: ReactNode;
  exact: boolean;
  /** What else the learner should know of it. */
  remarks?: (string | false | undefined)[];
  onPress(): void;
  children?: ReactNode;
}

export function ResultCard({ icon, title, place, exact, remarks = [], onPress, children }: Props) {
  const caption = remarks.filter(Boolean).join(' · ');
  return (
    <Card className="mb-2.5">
      <Touchable
        testID={useFocusedTestID('search-hit')}
        onPress={onPress}
        className="min-h-[56px] justify-center gap-1.5 rounded-2xl px-4 py-3"
      >
        <View className="flex-row items-center gap-2.5">
          <Icon name={icon} size={15} tone={icon === 'bookmark' ? 'mark' : 'primary'} />
          <SnippetText snippet={title} variant="strong" numberOfLines={2} className="flex-1" />
          {place}
        </View>
        {children}
        {(caption !== '' || !exact) && (
          <AppText variant="caption" tone="secondary" numberOfLines={2}>
            {!exact && (
              <AppText variant="label" tone="mark">
                {strings.search.near}
              </AppText>
            )}
            {!exact && caption !== '' && ' · '}
            {caption}
          </AppText>
        )}
      </Touchable>
    </Card>
  );
}
