import {addDays, lightFormat} from 'date-fns';
import {useState} from 'react';
import {View} from 'react-native';

import type {Category} from '../../src/api/generated';
import {ListRow} from '../../src/components/ListRow';
import {CATEGORY_DETAILS} from '../../src/theme/categories';
import {ActionButton, Choice, ControlRow, Hint, Section} from './controls';
import type {SectionProps} from './types';

const DAYS_UNTIL_OPENING = 7;

export function PlacesSection({device: {server}, status}: SectionProps) {
  const [areaName, setAreaName] = useState<string>();
  const [chosenCategory, setCategory] = useState<Category>();

  const area =
    status.areas.find(({name}) => name === areaName) ?? status.areas[0];
  if (!area) {
    return (
      <Section title="Places">
        <Hint>
          Save an area in the app, or load the demo set. Then add places to it
          here.
        </Hint>
      </Section>
    );
  }

  const category =
    area.categories.find(value => value === chosenCategory) ??
    area.categories[0];
  const addPlace = (openingDate?: string) =>
    server.addPlace({
      category,
      openingDate,
      areaName: area.name,
      distanceM: area.radiusM * (0.2 + 0.7 * Math.random()),
      bearingDegrees: 360 * Math.random(),
    });
  const futureDate = lightFormat(
    addDays(status.now, DAYS_UNTIL_OPENING),
    'yyyy-MM-dd',
  );
  const areaNames = [...new Set(status.areas.map(({name}) => name))];

  return (
    <Section title="Places">
      <Choice
        label="Area"
        options={areaNames.map(name => ({value: name, label: name}))}
        value={area.name}
        onChange={setAreaName}
      />
      <Choice
        label="Category"
        options={area.categories.map(value => ({
          value,
          ...CATEGORY_DETAILS[value],
        }))}
        value={category}
        onChange={setCategory}
      />
      <ControlRow>
        <ActionButton
          label="Add new place"
          icon="plus"
          action={() => addPlace()}
        />
        <ActionButton
          label="Add pre-opening place"
          icon="calendar-plus"
          action={() => addPlace(futureDate)}
        />
      </ControlRow>
      {[...status.places].reverse().map(({id, name, openingDate}) => (
        <ListRow
          key={id}
          icon="map-marker"
          title={name ?? id}
          subtitle={openingDate ? `Opening date ${openingDate}` : undefined}
          trailing={
            <View>
              <ActionButton
                label="Delete"
                accessibilityLabel={`Delete ${name ?? id}`}
                action={() => server.deletePlace(id)}
              />
            </View>
          }
        />
      ))}
    </Section>
  );
}
