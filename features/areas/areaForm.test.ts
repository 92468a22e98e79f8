import {buildAreaFields} from '../../jest/builders';
import openApi from '../../server/openapi.json';
import {getNameLength, RADIUS_STEP_M, validateAreaForm} from './areaForm';

test('the name is trimmed', () => {
  const {fields} = validateAreaForm(buildAreaFields({name: '  Home '}));

  expect(fields).toEqual(buildAreaFields({name: 'Home'}));
});

test('the name limit counts code points', () => {
  const name = '🍰'.repeat(40);

  expect(getNameLength(name)).toBe(40);
  expect(validateAreaForm(buildAreaFields({name})).errors).toEqual({});
});

test.each([
  [{name: '   '}, {name: 'Give this area a name.'}],
  [{name: '🍰'.repeat(41)}, {name: 'Use 40 characters or fewer.'}],
  [{name: 'a\tb'}, {name: 'Remove tabs and line breaks from the name.'}],
  [{categories: []}, {categories: 'Choose at least one category.'}],
  [{radiusM: 525}, {radiusM: 'Choose 100 to 3000 m, in steps of 50 m.'}],
  [{radiusM: 3050}, {radiusM: 'Choose 100 to 3000 m, in steps of 50 m.'}],
  [
    {lat: undefined, lon: undefined},
    {center: 'Search for a place or drag the pin.'},
  ],
  [{lat: 85.1}, {center: 'Move the pin further from the pole.'}],
])('%j is refused with %j', (values, errors) => {
  expect(validateAreaForm(buildAreaFields(values))).toEqual({
    fields: null,
    errors,
  });
});

test("the radius step is the API's", () => {
  const {radiusM} = openApi.components.schemas.AreaFields.properties;

  expect(RADIUS_STEP_M).toBe(radiusM.multipleOf);
});
