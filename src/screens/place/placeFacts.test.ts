import {getPlaceFacts} from './placeFacts';

test.each([
  [
    {opening_hours: 'Tu-Sa 17:00-24:00; Su,PH off'},
    'Tue–Sat 17:00–24:00\nSun, Holidays closed',
  ],
  [{cuisine: 'coffee_shop; thai'}, 'Coffee shop, Thai'],
  [{outdoor_seating: 'terrace'}, 'Outdoor seating'],
  [{outdoor_seating: 'no'}, 'No outdoor seating'],
  [{wheelchair: 'limited'}, 'Partly wheelchair accessible'],
  [{'contact:website': 'kiln.example'}, 'kiln.example'],
  [{phone: 'unknown;+49 30 5550100'}, '+49 30 5550100'],
])('tags %j read %j', (tags, text) => {
  expect(getPlaceFacts(tags)).toMatchObject([{text}]);
});

test('empty and unrecognised values give no fact', () => {
  const tags = {cuisine: ' ; ', wheelchair: 'constructor', website: 'none'};

  expect(getPlaceFacts(tags)).toEqual([]);
});
