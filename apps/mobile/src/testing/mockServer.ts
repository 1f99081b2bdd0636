import axios from 'axios';
import AxiosMockAdapter from 'axios-mock-adapter';

export const API_URL = 'http://localhost';

/** Answers the requests of every axios instance. A request without a handler gets 404. */
export const mockServer = new AxiosMockAdapter(axios);

export function buildErrorReply(status, code) {
  return [status, { code, detail: 'Injected by a test' }];
}

/** The requests received so far whose path starts with `pathPrefix`, with parsed JSON bodies. */
export function listRequests(method, pathPrefix) {
  return mockServer.history[method]
    .filter(({ url }) => url.startsWith(pathPrefix))
    .map((request) => ({
      ...request,
      body: typeof request.data === 'string' ? JSON.parse(request.data) : request.data,
    }));
}

export function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve) => (deferred.resolve = resolve));
  return deferred;
}
