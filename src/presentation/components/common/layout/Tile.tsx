import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Card } from './Card';

interface Props {
  label: string;
  value: string;
  onPress?(): void;
  testID?: string;
  children?: ReactNode;
}

/** One figure with its name. Tiles share a row equally. */
export function Tile({ label, value, children, ...rest }: Props) {
  const Body = rest.onPress ? Touchable : View;
  return (
    <Card className="flex-1">
      <Body className="grow rounded-2xl px-4 py-3" {...rest}>
        <AppText variant="caption" tone="secondary">
          {label}
        </AppText>
        <AppText variant="strong">{value}</AppText>
        {children}
      </Body>
    </Card>
  );
}
