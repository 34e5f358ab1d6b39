import type { ReactNode } from 'react';
import { View, type PressableProps } from 'react-native';

import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Card } from './Card';

interface Props extends Omit<PressableProps, 'children'> {
  title: string;
  caption?: string;
  /** An icon chip or a cover. */
  leading?: ReactNode;
  /** Controls of their own, beside the row's tap area. Without any, a tappable row shows a chevron. */
  trailing?: ReactNode;
  /** Shown in place of the chevron, inside the tap area, such as a switch's knob. */
  accessory?: ReactNode;
  /** Under the caption, such as a progress bar. */
  children?: ReactNode;
}

const BODY = 'min-h-[68px] flex-1 flex-row items-center gap-3 py-2.5 ps-3';

export function Row({
  title,
  caption,
  leading,
  trailing,
  accessory,
  children,
  className,
  ...press
}: Props) {
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <AppText variant="strong" tone={press.disabled ? 'secondary' : 'ink'} numberOfLines={3}>
          {title}
        </AppText>
        {caption ? (
          <AppText variant="caption" tone="secondary" numberOfLines={4}>
            {caption}
          </AppText>
        ) : null}
        {children}
      </View>
    </>
  );
  return (
    <Card className={`flex-row items-center pe-2 ${className ?? ''}`}>
      {press.onPress ? (
        <Touchable className={`${BODY} rounded-2xl`} {...press}>
          {content}
          {trailing === undefined && (
            <View className="px-2">
              {accessory ?? <Icon name="chevron-left" size={13} tone="secondary" />}
            </View>
          )}
        </Touchable>
      ) : (
        <View className={BODY} testID={press.testID}>
          {content}
        </View>
      )}
      {trailing}
    </Card>
  );
}
