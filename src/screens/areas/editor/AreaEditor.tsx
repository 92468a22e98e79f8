import {useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {
  AccessibilityInfo,
  Keyboard,
  useWindowDimensions,
  View,
} from 'react-native';

import {saveArea, type Area} from '../../../../features/areas/areas';
import {useAppDispatch} from '../../../../redux/hooks';
import {Button} from '../../../components/Button';
import type {Coordinates} from '../../../components/map/types';
import {BottomBar, Screen} from '../../../components/Screen';
import {ConfirmSheet} from '../../../components/Sheet';
import {DeleteAreaSheet} from '../DeleteAreaSheet';
import {SHOW_AREAS} from '../navigationActions';
import {AreaForm, type AreaFormHandle} from './AreaForm';
import {EditorHeader, useHeaderHeight} from './EditorHeader';
import {EditorMap} from './EditorMap';
import {useAreaDraft} from './useAreaDraft';
import {useDiscardGuard} from './useDiscardGuard';

const MAP_HEIGHT_RATIO = 0.43;
/** Keeps the pin below the search message that tells the user to drag it. */
const MIN_MAP_HEIGHT = 284;
/** The name field, its error and the Save bar. */
const MIN_FORM_HEIGHT = 240;
const HEADER_MARGIN = 10;

/** Edits `area`, or a new area without it. */
export function AreaEditor({area}: {area: Area | undefined}) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const draft = useAreaDraft(area);
  const isReadOnly = area?.paused ?? false;
  const guard = useDiscardGuard(draft.isDirty && !isReadOnly);
  const formRef = useRef<AreaFormHandle>(null);
  const hasSavedRef = useRef(false);
  const [isSearching, setIsSearching] = useState(false);
  const [isNameFocused, setIsNameFocused] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);

  // While the keyboard leaves too little room, the form slides over the map.
  const headerHeight = useHeaderHeight();
  const windowHeight = useWindowDimensions().height;
  const [visibleHeight, setVisibleHeight] = useState(windowHeight);
  const mapHeight = Math.max(
    Math.round(windowHeight * MAP_HEIGHT_RATIO),
    MIN_MAP_HEIGHT,
  );
  const coversMap =
    isNameFocused && visibleHeight - mapHeight < MIN_FORM_HEIGHT;
  const formTop = coversMap ? headerHeight + HEADER_MARGIN : mapHeight;

  const moveCenter = (center: Coordinates) => {
    draft.moveCenter(center);
    setIsSearching(false);
    Keyboard.dismiss();
  };

  const saveDraft = () => {
    setIsSearching(false);
    Keyboard.dismiss();
    const {fields, errors} = draft.submit();
    if (!fields) {
      formRef.current?.scrollToName();
      AccessibilityInfo.announceForAccessibility(
        Object.values(errors).join(' '),
      );
    } else if (!hasSavedRef.current) {
      // A second tap during the closing animation must not create a second area.
      hasSavedRef.current = true;
      dispatch(saveArea(fields, area?.id));
      guard.leaveScreen(SHOW_AREAS);
    }
  };

  return (
    <Screen isFullBleed>
      <View
        testID="area-editor"
        className="flex-1"
        onLayout={({nativeEvent}) =>
          setVisibleHeight(nativeEvent.layout.height)
        }>
        <EditorHeader
          draft={draft}
          isReadOnly={isReadOnly}
          isSearching={isSearching}
          onSearchingChange={setIsSearching}
        />
        <EditorMap
          circle={draft.circle}
          error={draft.errors.center}
          height={mapHeight}
          onCenterChange={isReadOnly ? undefined : moveCenter}
        />
        <View
          testID="area-form"
          className="flex-1 overflow-hidden rounded-t-3xl bg-background"
          style={{marginTop: formTop}}
          onStartShouldSetResponderCapture={() => {
            // Any touch on the form closes the suggestions, and still reaches its target.
            setIsSearching(false);
            return false;
          }}>
          <AreaForm
            ref={formRef}
            draft={draft}
            isReadOnly={isReadOnly}
            isNameFocused={isNameFocused}
            onNameFocusChange={setIsNameFocused}>
            {area && (
              <Button
                label="Delete this area"
                variant="dangerText"
                icon="trash-can-outline"
                onPress={() => setIsDeleting(true)}
              />
            )}
          </AreaForm>
          <BottomBar>
            {isReadOnly ? (
              <Button
                label="See plans"
                onPress={() => navigation.navigate('Plans')}
              />
            ) : (
              <Button label="Save" onPress={saveDraft} />
            )}
          </BottomBar>
        </View>
      </View>
      <ConfirmSheet
        isDestructive
        isVisible={guard.isConfirming}
        title={area ? 'Discard your changes?' : 'Discard this area?'}
        message="What you entered hasn't been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={guard.confirm}
        onCancel={guard.cancel}
      />
      {area && (
        <DeleteAreaSheet
          area={area}
          isVisible={isDeleting}
          onCancel={() => setIsDeleting(false)}
          onDeleted={() => guard.leaveScreen(SHOW_AREAS)}
        />
      )}
    </Screen>
  );
}
