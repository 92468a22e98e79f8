import {Children, Fragment, isValidElement, type ReactNode} from 'react';
import {Pressable, useWindowDimensions, View} from 'react-native';

import type {ColorName} from '../theme/colors';
import {Card} from './Card';
import {Icon, type IconName} from './Icon';
import {IconTile} from './IconTile';
import {Text} from './Text';

const ROW_CLASSES = 'min-h-[54px] flex-row items-center gap-3 py-2';
/** Above this text scale the icon is dropped, so that long words still fit a line. */
const MAX_ICON_FONT_SCALE = 1.5;

interface Props {
  icon: IconName;
  title: string;
  iconColor?: ColorName;
  subtitle?: string;
  /** Short text at the end of the row. */
  value?: string;
  /** Replaces the chevron. Put a control here only in a row without `onPress`. */
  trailing?: ReactNode;
  onPress?(): void;
  /** `link` for a row that leaves the app. */
  role?: 'button' | 'link';
  /** Replaces the row's texts for screen readers. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
}

export function ListRow({
  icon,
  title,
  iconColor,
  subtitle,
  value,
  trailing,
  onPress,
  role = 'button',
  accessibilityLabel = [title, subtitle, value].filter(Boolean).join(', '),
  isDisabled = false,
}: Props) {
  const {fontScale} = useWindowDimensions();
  const content = (
    <>
      {fontScale <= MAX_ICON_FONT_SCALE && (
        <IconTile icon={icon} color={iconColor} />
      )}
      <View className="flex-1">
        <Text variant="bodyStrong">{title}</Text>
        {subtitle ? (
          <Text variant="detail" color="foregroundSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View className="max-w-[45%] flex-row items-center gap-0.5">
        {value ? (
          <Text color="foregroundSecondary" className="shrink text-right">
            {value}
          </Text>
        ) : null}
        {trailing ??
          (onPress && (
            <Icon name="chevron-right" color="foregroundSecondary" />
          ))}
      </View>
    </>
  );
  if (!onPress) {
    return <View className={ROW_CLASSES}>{content}</View>;
  }
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`${ROW_CLASSES} active:opacity-60`}>
      {content}
    </Pressable>
  );
}

export function Divider() {
  return <View className="h-px bg-border" />;
}

interface ListGroupProps {
  children: ReactNode;
  className?: string;
}

/** A card with a divider between its direct children. */
export function ListGroup({children, className = ''}: ListGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card className={`px-3.5 ${className}`}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
