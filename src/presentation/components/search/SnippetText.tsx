import { Text } from 'react-native';

import type { Snippet } from '@/domain/search/snippet';

import { AppText, type AppTextProps } from '../common/display/AppText';

export function SnippetText({ snippet, ...text }: AppTextProps & { snippet: Snippet }) {
  return (
    <AppText numberOfLines={3} {...text}>
      {snippet.map((run, n) =>
        n % 2 === 0 ? (
          run
        ) : (
          <Text key={n} className="bg-mark-tint font-strong text-mark">
            {run}
          </Text>
        ),
      )}
    </AppText>
  );
}
