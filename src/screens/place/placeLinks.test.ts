import {getMapsUrl, parsePhone, parseWebsite} from './placeLinks';

test.each([
  ['https://www.kiln.example/menu?a=1', 'https://www.kiln.example/menu?a=1'],
  ['HTTP://kiln.example', 'http://kiln.example'],
  ['kiln.example:8080/menu', 'https://kiln.example:8080/menu'],
])('website %s opens %s', (value, url) => {
  expect(parseWebsite(value)).toEqual({label: 'kiln.example', url});
});

test.each([
  'file:///kiln.example',
  'awning://kiln.example',
  'intent://kiln.example#Intent',
  'mailto:hello@kiln.example',
  'https://kiln.example@other.example',
  'see our Instagram',
])('website %s is not a link', value => {
  expect(parseWebsite(value)).toBeNull();
});

test.each([
  ['+49 30 555-0100', 'tel:+49305550100'],
  ['+49 (0)30 5550100', 'tel:+49305550100'],
  ['(030) 555/0100', 'tel:0305550100'],
])('phone %s dials %s', (value, url) => {
  expect(parsePhone(value)).toEqual({label: value, url});
});

test.each(['*21*5550100#', 'ask at the bar', '---'])(
  'phone %s is not a link',
  value => {
    expect(parsePhone(value)).toBeNull();
  },
);

test.each([
  ['ios', 'https://maps.apple.com/?ll=52.500000,-13.400000&q=A%26B%20%28II%29'],
  [
    'android',
    'geo:52.500000,-13.400000?q=52.500000,-13.400000(A%26B%20%28II%29)',
  ],
])('the %s maps URL keeps the name as text', (platform, url) => {
  expect(getMapsUrl({lat: 52.5, lon: -13.4}, 'A&B (II)', platform)).toBe(url);
});
