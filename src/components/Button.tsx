import {Pressable} from 'react-native';

import {Icon, type IconName} from './Icon';
import {Spinner} from './Spinner';
import {Text} from './Text';

const VARIANTS = {
  primary: {
    className: 'min-h-[52px] bg-accent px-4',
    color: 'onAccent',
    textVariant: 'button',
  },
  danger: {
    className: 'min-h-[52px] bg-danger/tint px-4',
    color: 'danger',
    textVariant: 'button',
  },
  secondary: {
    className: 'min-h-11 border border-border bg-surface-raised px-2',
    color: 'foreground',
    textVariant: 'control',
  },
  text: {
    className: 'min-h-11 min-w-11',
    color: 'accentForeground',
    textVariant: 'bodyStrong',
  },
  dangerText: {
    className: 'min-h-11 min-w-11',
    color: 'danger',
    textVariant: 'bodyStrong',
  },
} as const;

interface Props {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Replaces `label` for screen readers, such as "Remove Pixel" for "Remove". */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isLoading?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel = label,
  isDisabled = false,
  isLoading = false,
  className = '',
}: Props) {
  const {className: variantClass, color, textVariant} = VARIANTS[variant];
  const opacityClass = isDisabled ? 'opacity-50' : 'opacity-100';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-[14px] py-2 active:opacity-70 ${variantClass} ${opacityClass} ${className}`}>
      {isLoading ? (
        <Spinner color={color} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text variant={textVariant} color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
