import * as z from 'zod';

import type {AreaFields} from '../../src/api/generated';
import {zAreaFields} from '../../src/api/generated/zod.gen';

const {name, radiusM} = zAreaFields.shape;

export const MAX_NAME_LENGTH = name.maxLength!;
export const MIN_RADIUS_M = radiusM.minValue!;
export const MAX_RADIUS_M = radiusM.maxValue!;
/** The generator drops the API's `multipleOf`. */
export const RADIUS_STEP_M = 50;

const zAreaForm = zAreaFields.extend({
  name: z.string().trim().pipe(name),
  radiusM: radiusM.multipleOf(RADIUS_STEP_M),
});

/** The centre is absent until the user has placed the pin. */
export type AreaFormValues = Omit<AreaFields, 'lat' | 'lon'> &
  Partial<Pick<AreaFields, 'lat' | 'lon'>>;

export type AreaFormErrors = Partial<
  Record<'name' | 'center' | 'radiusM' | 'categories', string>
>;

/** Returns the length of `text` as the limit counts it: trimmed, in code points. */
export function getNameLength(text: string): number {
  return [...text.trim()].length;
}

function describeIssue({path, code}: z.core.$ZodIssue): AreaFormErrors {
  switch (path[0]) {
    case 'name':
      if (code === 'too_small') {
        return {name: 'Give this area a name.'};
      }
      return code === 'too_big'
        ? {name: `Use ${MAX_NAME_LENGTH} characters or fewer.`}
        : {name: 'Remove tabs and line breaks from the name.'};
    case 'radiusM':
      return {
        radiusM: `Choose ${MIN_RADIUS_M} to ${MAX_RADIUS_M} m, in steps of ${RADIUS_STEP_M} m.`,
      };
    case 'categories':
      return {categories: 'Choose at least one category.'};
    default:
      return code === 'invalid_type'
        ? {center: 'Search for a place or drag the pin.'}
        : {center: 'Move the pin further from the pole.'};
  }
}

/** Returns the fields to save, or null with a message for each invalid field. */
export function validateAreaForm(values: AreaFormValues): {
  fields: AreaFields | null;
  errors: AreaFormErrors;
} {
  const {data, error} = zAreaForm.safeParse(values);
  return {
    fields: data ?? null,
    errors: Object.assign({}, ...(error?.issues.map(describeIssue) ?? [])),
  };
}
