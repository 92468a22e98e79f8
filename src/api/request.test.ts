import axios from 'axios';
import * as z from 'zod';

import {
  buildErrorReply,
  NETWORK_FAILURE,
  ScriptedServer,
} from '../../jest/ScriptedServer';
import {describeError, getFailure} from './errors';
import {fetchJson} from './request';

const REQUEST = {url: '/count', schema: z.object({count: z.int()})};

function fetchError(reply: object | string) {
  const server = new ScriptedServer();
  server.setReplies('GET /count', reply);
  return fetchJson(server.http, REQUEST).catch(error => error);
}

test.each([
  ['no response', NETWORK_FAILURE, 'offline'],
  ["a captive portal's page", '<html>Log in</html>', 'invalid_response'],
  ['an API error', buildErrorReply(404, 'place_not_found'), 'place_not_found'],
])('%s fails with its code', async (_name, reply, code) => {
  expect(getFailure(await fetchError(reply)).code).toBe(code);
});

test("a proxy's error page means that the service is unavailable", async () => {
  const http = axios.create({
    adapter: async config => ({
      status: 502,
      statusText: '',
      data: '<html>Bad Gateway</html>',
      headers: {},
      config,
    }),
  });

  await expect(fetchJson(http, REQUEST)).rejects.toThrow('service_unavailable');
});

test('a rate limit is described with its waiting time', async () => {
  const error = await fetchError(
    buildErrorReply(429, 'rate_limited', {'retry-after': '610'}),
  );

  expect(describeError(error)).toBe('Too many tries. Try again in 11 min.');
});

test('the text of an unexpected error is not shown', () => {
  expect(describeError(new TypeError('x is undefined'))).toBe(
    'Something went wrong. Try again.',
  );
});
