import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {PlaceEntry} from '../../../features/openings/entries';
import {
  placeSaved,
  placeUnsaved,
  selectIsPlaceSaved,
} from '../../../features/openings/savedPlacesSlice';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {BackButton} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {useToast} from '../../components/Toast';
import {useServices} from '../../services/ServicesContext';
import {getShareMessage} from './placeLinks';

export const TOOLBAR_HEIGHT = 60;

function BookmarkButton({entry}: {entry: PlaceEntry}) {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isSaved = useAppSelector(state =>
    selectIsPlaceSaved(state, entry.place.id),
  );

  const save = () => {
    dispatch(placeSaved(entry));
    showToast({message: 'Saved. Find it under Saved in your feed.'});
  };
  const unsave = () => {
    dispatch(placeUnsaved(entry.place.id));
    showToast({
      message: 'Removed from Saved',
      action: {label: 'Undo', onPress: () => dispatch(placeSaved(entry))},
    });
  };

  return (
    <IconButton
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      color={isSaved ? 'accentForeground' : 'foreground'}
      label={isSaved ? 'Remove from Saved' : 'Save place'}
      onPress={isSaved ? unsave : save}
    />
  );
}

interface Props {
  entry: PlaceEntry;
  name: string;
  /** Covers the content that scrolls under the toolbar, and shows the name. */
  isOpaque: boolean;
}

/** The buttons that float over the map. */
export function PlaceToolbar({entry, name, isOpaque}: Props) {
  const {share} = useServices();
  const showToast = useToast();
  const insets = useSafeAreaInsets();

  const sharePlace = () =>
    share
      .shareText(getShareMessage(entry.place, name))
      .catch(() =>
        showToast({message: "We couldn't share this place.", isError: true}),
      );

  return (
    <View
      className={`absolute inset-x-0 top-0 z-10 flex-row items-center gap-2 border-b px-5 ${
        isOpaque
          ? 'border-border bg-background'
          : 'border-border/0 bg-background/0'
      }`}
      style={{paddingTop: insets.top, height: insets.top + TOOLBAR_HEIGHT}}>
      <BackButton />
      <Text
        aria-hidden
        variant="cardTitle"
        numberOfLines={1}
        className="ml-1 flex-1">
        {isOpaque ? name : ''}
      </Text>
      <BookmarkButton entry={entry} />
      <IconButton icon="share-variant" label="Share" onPress={sharePlace} />
    </View>
  );
}
