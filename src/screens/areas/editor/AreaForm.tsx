import {useImperativeHandle, useRef, type ReactNode, type Ref} from 'react';
import {ScrollView, View} from 'react-native';

import {
  getNameLength,
  MAX_NAME_LENGTH,
} from '../../../../features/areas/areaForm';
import {Banner} from '../../../components/Banner';
import {TextField} from '../../../components/TextField';
import {CategoryField} from './CategoryField';
import {RadiusField} from './RadiusField';
import type {AreaDraft} from './useAreaDraft';

const SCROLL_MARGIN = 12;

export interface AreaFormHandle {
  /** Also reveals the errors of the name and the categories. */
  scrollToName(): void;
}

interface Props {
  ref: Ref<AreaFormHandle>;
  draft: AreaDraft;
  isReadOnly: boolean;
  isNameFocused: boolean;
  onNameFocusChange(isFocused: boolean): void;
  /** Content below the fields. */
  children: ReactNode;
}

export function AreaForm({
  ref,
  draft: {values, errors, updateValues},
  isReadOnly,
  isNameFocused,
  onNameFocusChange,
  children,
}: Props) {
  const scrollRef = useRef<ScrollView>(null);
  const nameOffsetRef = useRef(0);
  const scrollToName = () =>
    scrollRef.current?.scrollTo({y: nameOffsetRef.current - SCROLL_MARGIN});

  useImperativeHandle(ref, () => ({scrollToName}));

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      // The keyboard shortens the form, which could leave the field below the edge.
      onLayout={() => isNameFocused && scrollToName()}
      contentContainerClassName="px-5 pb-3 pt-4">
      {isReadOnly && (
        <Banner
          icon="lock"
          message="This area is paused, so it can't be edited. Delete another area or upgrade to resume it."
          className="mb-4"
        />
      )}
      <RadiusField
        radiusM={values.radiusM}
        isDisabled={isReadOnly}
        onChange={radiusM => updateValues({radiusM})}
      />
      <View
        onLayout={({nativeEvent}) => {
          nameOffsetRef.current = nativeEvent.layout.y;
        }}>
        <TextField
          label="Name"
          placeholder="Home, Work, Friday nights"
          value={values.name}
          error={errors.name}
          counter={`${getNameLength(values.name)}/${MAX_NAME_LENGTH}`}
          readOnly={isReadOnly}
          enterKeyHint="done"
          onChangeText={name => updateValues({name})}
          onFocus={() => onNameFocusChange(true)}
          onBlur={() => onNameFocusChange(false)}
        />
      </View>
      <CategoryField
        selected={values.categories}
        error={errors.categories}
        isDisabled={isReadOnly}
        onChange={categories => updateValues({categories})}
      />
      {children}
    </ScrollView>
  );
}
