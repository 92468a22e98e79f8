import {Text} from './Text';

interface Props {
  children: string;
  /** Replaces the default spacing above a card. */
  className?: string;
}

export function SectionLabel({children, className = 'mb-2 mt-5 px-1'}: Props) {
  return (
    <Text
      role="heading"
      variant="overline"
      color="foregroundSecondary"
      className={className}>
      {children}
    </Text>
  );
}
