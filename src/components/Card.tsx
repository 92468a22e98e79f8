import {
  Pressable,
  View,
  type PressableProps,
  type ViewProps,
} from 'react-native';

const CARD_CLASSES = 'rounded-2xl border border-border bg-surface';

export function Card({className = '', ...props}: ViewProps) {
  return <View className={`${CARD_CLASSES} ${className}`} {...props} />;
}

interface PressableCardProps extends PressableProps {
  /** Replaces the card's content for screen readers. */
  label: string;
}

export function PressableCard({
  label,
  className = '',
  ...props
}: PressableCardProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={`${CARD_CLASSES} active:bg-surface-raised ${className}`}
      {...props}
    />
  );
}
