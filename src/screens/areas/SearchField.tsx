import {useState} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';

import {MAX_SEARCH_LENGTH} from '../../../features/areas/areasApi';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {useColors} from '../../theme/colors';

interface Props extends Pick<TextInputProps, 'placeholder'> {
  label: string;
  value: string;
  onChangeText(text: string): void;
  onFocusChange(isFocused: boolean): void;
  onSubmit?(): void;
}

export function SearchField({label, onFocusChange, onSubmit, ...props}: Props) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const changeFocus = (hasFocus: boolean) => {
    setIsFocused(hasFocus);
    onFocusChange(hasFocus);
  };

  return (
    <View
      className={`flex-row items-center rounded-[22px] border bg-surface pl-3.5 ${
        isFocused ? 'border-accent-foreground' : 'border-border'
      }`}>
      <Icon name="magnify" color="foregroundSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.foregroundSecondary}
        onFocus={() => changeFocus(true)}
        onBlur={() => changeFocus(false)}
        onSubmitEditing={() => onSubmit?.()}
        className="min-h-11 min-w-0 flex-1 px-2 py-2 text-[16px] text-foreground outline-none"
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="plain"
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}
