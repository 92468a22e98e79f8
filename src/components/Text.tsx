import {Text as NativeText, type TextProps} from 'react-native';

import {useColors, type ColorName} from '../theme/colors';

const VARIANT_CLASSES = {
  title: 'text-[34px] font-black leading-[39px] tracking-[-1px]',
  heading: 'text-[21px] font-extrabold leading-[27px] tracking-[-0.4px]',
  cardTitle: 'text-[17px] font-extrabold leading-[22px] tracking-[-0.2px]',
  button: 'text-[16px] font-bold leading-[21px]',
  bodyStrong: 'text-[15px] font-bold leading-[20px]',
  body: 'text-[15px] leading-[22px]',
  control: 'text-[14px] font-bold leading-[18px]',
  detailStrong: 'text-[13px] font-bold leading-[18px]',
  detail: 'text-[13px] leading-[18px]',
  caption: 'text-[12px] font-bold leading-[16px]',
  overline:
    'text-[11px] font-extrabold uppercase leading-[15px] tracking-[1px]',
};

// Titles are already large, so they scale less and a word still fits a line.
const MAX_TITLE_SCALE = 1.3;
const MAX_TEXT_SCALE = 2;

interface Props extends TextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorName;
}

export function Text({
  variant = 'body',
  color = 'foreground',
  className = '',
  style,
  ...props
}: Props) {
  const colors = useColors();
  return (
    <NativeText
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      style={[{color: colors[color]}, style]}
      maxFontSizeMultiplier={
        variant === 'title' ? MAX_TITLE_SCALE : MAX_TEXT_SCALE
      }
      {...props}
    />
  );
}
