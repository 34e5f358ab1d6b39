import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { strings } from '@/core/strings';
import type { Citation } from '@/domain/reading/citation';

import { ThemeScope } from '../../../theme/ThemeScope';
import { AppText } from '../../common/display/AppText';
import { Icon } from '../../common/display/Icon';
import { LeftToRight } from '../../common/layout/LeftToRight';

const LINK = { writingDirection: 'ltr' } as const;
const LINK_DIRECTION = { dir: 'ltr' };

interface Props {
  ref: Ref<View>;
  citation: Citation;
  /** The picture of the lines. */
  children: ReactNode;
}

/** What is shared. It is light in either theme, since it leaves the app. */
export function QuoteCard({ ref, citation, children }: Props) {
  const { title, author, edition, page, link } = citation;
  return (
    <ThemeScope scheme="light" fills={false}>
      <View ref={ref} collapsable={false} testID="quote-card" className="bg-tint p-3">
        <View className="overflow-hidden rounded-2xl bg-card">
          <View className="h-1 bg-brand" />
          <View className="gap-2 px-3 pb-3 pt-3">
            <Icon name="quote-right" size={16} tone="primary" />
            {children}
            <View className="flex-row items-center gap-3 border-t border-border px-1 pt-2">
              <View className="flex-1">
                <AppText variant="strong">{title}</AppText>
                {[author, edition].filter(Boolean).map((line) => (
                  <AppText key={line} variant="caption" tone="secondary">
                    {line}
                  </AppText>
                ))}
              </View>
              <AppText variant="label" tone="primary">
                {page}
              </AppText>
            </View>
          </View>
        </View>
        <AppText variant="tinyStrong" tone="primary" align="center" className="pt-2">
          {strings.appName}
        </AppText>
        <LeftToRight>
          <AppText variant="tiny" tone="secondary" align="center" style={LINK} {...LINK_DIRECTION}>
            {link}
          </AppText>
        </LeftToRight>
      </View>
    </ThemeScope>
  );
}
