import {ListRow} from '../../src/components/ListRow';
import {ActionButton, Section} from './controls';
import type {SectionProps} from './types';

export function AddedPlacesSection({device: {server}, status}: SectionProps) {
  if (status.places.length === 0) {
    return null;
  }
  return (
    <Section title="Added places">
      {[...status.places].reverse().map(({id, name, openingDate}) => (
        <ListRow
          key={id}
          icon="map-marker"
          title={name ?? id}
          subtitle={openingDate ? `Opening date ${openingDate}` : undefined}
          trailing={
            <ActionButton
              label="Delete"
              accessibilityLabel={`Delete ${name ?? id}`}
              action={() => server.deletePlace(id)}
            />
          }
        />
      ))}
    </Section>
  );
}
