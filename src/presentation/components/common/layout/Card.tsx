import { View, type ViewProps } from 'react-native';

export function Card({ className = '', ...rest }: ViewProps) {
  return <View className={`rounded-2xl border border-border bg-card ${className}`} {...rest} />;
}
