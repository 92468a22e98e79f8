import {getLinkAction} from './links';

test.each([
  ['awning://places/42', {name: 'PlaceDetail', params: {eventId: 42}}],
  ['awning://alerts/a_B-1', {name: 'AlertDetail', params: {pushId: 'a_B-1'}}],
  ['awning://alerts', {name: 'AlertHistory'}],
  ['awning://areas/home', {name: 'AreaOverview', params: {areaId: 'home'}}],
  ['awning://feed', {name: 'Tabs', params: {screen: 'Feed'}, pop: true}],
])('%s navigates to %j', (url, payload) => {
  expect(getLinkAction(url)).toMatchObject({type: 'NAVIGATE', payload});
});

test('a query does not become route params', () => {
  const {payload} = getLinkAction('awning://places/42?place=x');

  expect(payload.params).toEqual({eventId: 42});
});

test.each([
  'awning://places/abc',
  'awning://alerts/%E0%A4%A',
  'awning://unknown',
  'https://example.com/places/42',
])('%s is ignored', url => {
  expect(getLinkAction(url)).toBeUndefined();
});
