import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {PlaceView} from '../../api/generated';
import {BackButton} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {useToast} from '../../components/Toast';
import {useServices} from '../../services/ServicesContext';
import {getShareMessage} from './placeLinks';

export const TOOLBAR_HEIGHT = 60;

interface Props {
  place: PlaceView;
  name: string;
  /** Covers the content that scrolls under the toolbar, and shows the name. */
  isOpaque: boolean;
}

/** The buttons that float over the map. */
export function PlaceToolbar({place, name, isOpaque}: Props) {
  const {share} = useServices();
  const showToast = useToast();
  const insets = useSafeAreaInsets();

  const sharePlace = () =>
    share
      .shareText(getShareMessage(place, name))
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
      <IconButton icon="share-variant" label="Share" onPress={sharePlace} />
    </View>
  );
}
