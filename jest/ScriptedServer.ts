import axios, {type InternalAxiosRequestConfig} from 'axios';

import type {ErrorCode} from '../src/api/generated';

export interface RecordedRequest {
  /** The method and path, such as `GET /feed`. */
  route: string;
  params: Record<string, any>;
  headers: Record<string, any>;
  body: any;
}

class ErrorReply {
  readonly response;

  constructor(response: {status: number; data: unknown; headers: object}) {
    this.response = response;
  }
}

export function buildErrorReply(
  status: number,
  code: ErrorCode,
  headers: Record<string, string> = {},
): ErrorReply {
  return new ErrorReply({status, data: {code, message: code}, headers});
}

export const NETWORK_FAILURE = new Error('Network Error');

/** A response body, an error reply, `NETWORK_FAILURE`, or a function that returns one. */
type Reply = object | string | null | ((request: RecordedRequest) => unknown);

/** Answers at axios's adapter. A request to a route with no reply stays pending. */
export class ScriptedServer {
  readonly requests: RecordedRequest[] = [];
  readonly http = axios.create({adapter: config => this.handleRequest(config)});
  /** Fails every request. */
  isOffline = false;
  private readonly replies = new Map<string, Reply[]>();

  /** Answers `route` with each of `replies` in turn, and then repeats the last. */
  setReplies(route: string, ...replies: Reply[]): void {
    this.replies.set(route, replies);
  }

  getRequests(route: string): RecordedRequest[] {
    return this.requests.filter(request => request.route === route);
  }

  private async handleRequest(config: InternalAxiosRequestConfig) {
    const request = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      params: config.params ?? {},
      headers: config.headers.toJSON(),
      body: config.data && JSON.parse(config.data),
    };
    this.requests.push(request);
    const replies = this.isOffline
      ? [NETWORK_FAILURE]
      : this.replies.get(request.route) ?? [new Promise(() => {})];
    const reply = replies.length > 1 ? replies.shift() : replies[0];
    const result = await (typeof reply === 'function' ? reply(request) : reply);
    if (result === NETWORK_FAILURE) {
      throw result;
    }
    const response =
      result instanceof ErrorReply
        ? result.response
        : {status: 200, data: result, headers: {}};
    return {...response, statusText: '', config};
  }
}
