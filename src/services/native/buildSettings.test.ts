import Config from 'react-native-config';

import {getReleaseApiUrl} from './buildSettings';

test('returns an HTTPS address', () => {
  Config.API_URL = 'https://api.example.org ';

  expect(getReleaseApiUrl()).toBe('https://api.example.org');
});

test.each(['http://api.example.org', '', undefined])(
  'refuses API_URL=%s',
  apiUrl => {
    Config.API_URL = apiUrl;

    expect(getReleaseApiUrl).toThrow('API_URL in .env must start with https');
  },
);
