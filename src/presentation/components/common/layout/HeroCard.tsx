import type { ReactNode } from 'react';
import { View } from 'react-native';

const SHADOW = { boxShadow: '0 6px 16px rgba(0, 0, 0, 0.09)' };

/** One to a screen. `className` lays out what is inside it. */
export function HeroCard({
  children,
  className = 'gap-3 p-5',
}: {
  children: ReactNode;
  className?: string;
}) {
  return (
    <View className="rounded-3xl bg-card" style={SHADOW}>
      {/* Firefox scrolls what is only hidden, to bring a focused control to the middle. */}
      <View className="overflow-hidden rounded-3xl web:overflow-clip">
        <View className="absolute -end-10 -top-12 h-36 w-36 rounded-full bg-brand opacity-[0.08]" />
        <View className="h-1 bg-brand" />
        <View className={className}>{children}</View>
      </View>
    </View>
  );
}
