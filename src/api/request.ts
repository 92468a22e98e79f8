import type {AxiosInstance, AxiosRequestConfig, AxiosResponse} from 'axios';
import type {ZodType} from 'zod';

import {ApiError} from './errors';
import {zErrorResponse} from './generated/zod.gen';

export interface ApiRequest<Body = unknown>
  extends Pick<AxiosRequestConfig, 'method' | 'params' | 'data'> {
  url: string;
  headers?: Record<string, string>;
  /** Validates the body of a successful response. */
  schema: ZodType<Body>;
}

export function buildAuthHeaders(credentials: {
  syncCode?: string;
  deviceToken?: string;
}): Record<string, string> {
  const {syncCode, deviceToken} = credentials;
  return {
    ...(syncCode && {Authorization: `Bearer ${syncCode}`}),
    ...(deviceToken && {'X-Device-Token': deviceToken}),
  };
}

function buildApiError({data, headers}: AxiosResponse): ApiError {
  // A reverse proxy answers with its own body when the server is down.
  const code = zErrorResponse.safeParse(data).data?.code;
  return new ApiError(
    code ?? 'service_unavailable',
    Number(headers['retry-after']) || null,
  );
}

/** Returns the validated response body, or throws an `ApiError`. */
export async function fetchJson<Body>(
  http: AxiosInstance,
  {schema, ...config}: ApiRequest<Body>,
): Promise<Body> {
  const response = await http
    .request({...config, validateStatus: null})
    .catch(() => {
      throw new ApiError('offline');
    });
  if (response.status >= 400) {
    throw buildApiError(response);
  }
  const body = schema.safeParse(response.data);
  if (!body.success) {
    throw new ApiError('invalid_response');
  }
  return body.data;
}
