import type {PlaceEntry} from '../../../features/openings/entries';
import {
  placeSaved,
  placeUnsaved,
  selectIsPlaceSaved,
} from '../../../features/openings/savedPlacesSlice';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {IconButton} from '../../components/IconButton';
import {useToast} from '../../components/Toast';

export function BookmarkButton({entry}: {entry: PlaceEntry}) {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isSaved = useAppSelector(state =>
    selectIsPlaceSaved(state, entry.place.id),
  );

  const savePlace = () => {
    dispatch(placeSaved(entry));
    showToast({message: 'Saved. Find it under Saved in your feed.'});
  };
  const unsavePlace = () => {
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
      onPress={isSaved ? unsavePlace : savePlace}
    />
  );
}
