import {useState} from 'react';

import {
  validateAreaForm,
  type AreaFormErrors,
  type AreaFormValues,
} from '../../../../features/areas/areaForm';
import {selectAreas, type Area} from '../../../../features/areas/areas';
import {selectPosition} from '../../../../features/permissions/permissionsSlice';
import {useAppSelector} from '../../../../redux/hooks';
import type {AreaFields, GeocodeResult} from '../../../api/generated';
import type {Coordinates} from '../../../components/map/types';

const NEW_AREA = {name: '', radiusM: 500, categories: []};

type Changes = Partial<AreaFields>;

export type AreaDraft = ReturnType<typeof useAreaDraft>;

function serializeValues(values: AreaFormValues): string {
  const {name, lat, lon, radiusM, categories} = values;
  return JSON.stringify([name, lat, lon, radiusM, [...categories].sort()]);
}

/**
 * The editor's values: the user's changes over `area`, or over the defaults. A
 * new area starts at the user's position, else at the last area, else nowhere.
 */
export function useAreaDraft(area: Area | undefined) {
  const position = useAppSelector(selectPosition);
  const lastArea = useAppSelector(state => selectAreas(state).at(-1));
  const [changes, setChanges] = useState<Changes>({});
  const [suggestedName, setSuggestedName] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const start = position ?? lastArea;
  const original = area ?? {...NEW_AREA, lat: start?.lat, lon: start?.lon};
  const {name, lat, lon, radiusM, categories} = {...original, ...changes};
  const values = {name, lat, lon, radiusM, categories};
  const {fields, errors} = validateAreaForm(values);
  const visibleErrors: AreaFormErrors = hasSubmitted ? errors : {};

  const updateValues = (next: Changes) =>
    setChanges(previous => ({...previous, ...next}));
  const moveCenter = (center: Coordinates) =>
    updateValues({lat: center.lat, lon: center.lon});

  return {
    values,
    circle: lat === undefined || lon === undefined ? null : {lat, lon, radiusM},
    errors: visibleErrors,
    isDirty: serializeValues(values) !== serializeValues(original),
    updateValues,
    moveCenter,
    /** Moves the pin, and names the area unless the user has named it. */
    applySearchResult(result: GeocodeResult) {
      moveCenter(result);
      if (name.trim() === '' || name === suggestedName) {
        updateValues({name: result.shortLabel});
        setSuggestedName(result.shortLabel);
      }
    },
    /** Shows the errors from now on, and returns the fields if there are none. */
    submit() {
      setHasSubmitted(true);
      return {fields, errors};
    },
  };
}
