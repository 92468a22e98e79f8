import {useState} from 'react';

import type {PlaceEntry} from '../../../features/openings/entries';
import {ListGroup, ListRow} from '../../components/ListRow';
import {useOpenUrl} from '../../hooks/useOpenUrl';
import {formatDistance} from '../../utils/distance';
import {getPlaceFacts} from './placeFacts';
import {getOpenStreetMapUrl} from './placeLinks';
import {SourceTagsSheet} from './SourceTagsSheet';

export function PlaceFactList({entry: {place, areas}}: {entry: PlaceEntry}) {
  const openUrl = useOpenUrl();
  const [areTagsVisible, setAreTagsVisible] = useState(false);
  return (
    <>
      <ListGroup>
        {getPlaceFacts(place.tags).map(({icon, text, url}) => (
          <ListRow
            key={icon}
            icon={icon}
            title={text}
            role="link"
            onPress={url ? () => openUrl(url) : undefined}
          />
        ))}
        {areas.slice(1).map(area => (
          <ListRow
            key={area.areaId}
            icon="map-marker-radius-outline"
            title={`Also in ${area.name}`}
            value={formatDistance(area.distanceM)}
          />
        ))}
        <ListRow
          icon="tag-outline"
          title="Source tags"
          subtitle="© OpenStreetMap contributors"
          value={String(Object.keys(place.tags).length)}
          onPress={() => setAreTagsVisible(true)}
        />
        <ListRow
          icon="map-outline"
          title="View on OpenStreetMap"
          role="link"
          onPress={() => openUrl(getOpenStreetMapUrl(place))}
        />
      </ListGroup>
      <SourceTagsSheet
        place={place}
        isVisible={areTagsVisible}
        onClose={() => setAreTagsVisible(false)}
      />
    </>
  );
}
