import {addDays, lightFormat} from 'date-fns';
import {useState} from 'react';

import type {Category} from '../../src/api/generated';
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
          Save an area in the app, then add places to it here. The fake search
          knows a few streets, such as Auguststraße, Baker Street and Broadway.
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
      <Choice<Category>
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
    </Section>
  );
}
