import {useState, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';

import {useColors} from '../theme/colors';
import {Icon} from './Icon';
import {Text} from './Text';

export function FieldError({message}: {message: string}) {
  return (
    <View
      role="alert"
      aria-live="polite"
      className="mt-1.5 flex-row items-start gap-1.5">
      <Icon name="alert-circle" size={17} color="danger" />
      <Text variant="detail" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

interface Props extends TextInputProps {
  label: string;
  error?: string;
  /** Short text at the end of the field, such as "4/40". */
  counter?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  counter,
  className = 'text-[16px]',
  onFocus,
  onBlur,
  ...props
}: Props) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accentForeground : colors.border;
  return (
    <View>
      <Text
        aria-hidden
        variant="overline"
        color="foregroundSecondary"
        className="mb-1.5">
        {label}
      </Text>
      <View
        className="flex-row items-center rounded-xl border bg-surface"
        style={{borderColor: error ? colors.danger : validBorderColor}}>
        <TextInput
          aria-label={label}
          accessibilityHint={error}
          placeholderTextColor={colors.foregroundSecondary}
          maxFontSizeMultiplier={2}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={`min-h-[46px] min-w-0 flex-1 px-3.5 py-2.5 text-foreground outline-none ${className}`}
          {...props}
        />
        {counter ? (
          <Text
            variant="detail"
            color={error ? 'danger' : 'foregroundSecondary'}
            className="pr-3.5">
            {counter}
          </Text>
        ) : null}
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}
