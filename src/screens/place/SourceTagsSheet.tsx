import {View} from 'react-native';

import type {PlaceView} from '../../api/generated';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';

interface Props {
  place: PlaceView;
  isVisible: boolean;
  onClose(): void;
}

export function SourceTagsSheet({place, isVisible, onClose}: Props) {
  return (
    <Sheet isVisible={isVisible} title="Source tags" onClose={onClose}>
      <Text variant="detail" color="foregroundSecondary" className="pb-3">
        As mapped by OpenStreetMap contributors on {place.id}.
      </Text>
      {Object.keys(place.tags)
        .sort()
        .map(key => (
          <View
            key={key}
            accessible
            className="flex-row gap-3 border-t border-border py-2.5">
            <Text
              variant="detail"
              color="foregroundSecondary"
              className="w-[45%]">
              {key}
            </Text>
            <Text variant="detailStrong" selectable className="min-w-0 flex-1">
              {place.tags[key]}
            </Text>
          </View>
        ))}
    </Sheet>
  );
}
