import axios, { AxiosError, AxiosHeaders } from 'axios';

const DROP_PROBABILITY = 0.12;
const TOKEN_PATHS = ['/auth/login', '/auth/refresh'];

const sendHttpRequest = axios.getAdapter('http');
const flushPromises = () => new Promise(setImmediate);

/**
 * Queues the requests of every axios instance, and sends them to the real server one at a time in
 * an order drawn from `random`. A run therefore depends on the seed and not on timing.
 * `onResponse` also receives the responses that are then dropped.
 */
export function installNetwork({ random, expiredToken, countEvent, onResponse }) {
  const pendingRequests = [];
  const network = { isReliable: false, isTokenExpired: false, deliverRequest, deliverUntilSettled };

  axios.defaults.adapter = (config) =>
    new Promise((resolve, reject) => pendingRequests.push({ config, resolve, reject }));

  function drawFault(eventName) {
    const hasFault = !network.isReliable && random.drawBoolean(DROP_PROBABILITY);
    if (hasFault) countEvent(eventName);
    return hasFault;
  }

  /** Returns undefined if the request or its response is dropped. */
  async function fetchResponse(config) {
    if (drawFault('droppedRequest')) return undefined;
    const headers = new AxiosHeaders(config.headers);
    if (network.isTokenExpired) headers.set('Authorization', `Bearer ${expiredToken}`);
    // A reused connection could reach the server's idle timeout, which is a fault without a seed.
    headers.set('Connection', 'close');
    const overrides = { headers, proxy: false, timeout: 0, validateStatus: null };
    // An aborted request has already left the device, so it can still reach the server.
    const response = await sendHttpRequest({ ...config, ...overrides, signal: undefined });
    onResponse(config, response);
    if (response.status === 401) countEvent('rejectedToken');
    if (drawFault('droppedResponse')) return undefined;
    if (TOKEN_PATHS.includes(config.url)) network.isTokenExpired = false;
    // The app's clock follows the Date header, which must show the simulated time.
    response.headers.set('date', new Date().toUTCString());
    return response;
  }

  /** Returns false if no request is pending. */
  async function deliverRequest() {
    await flushPromises();
    if (pendingRequests.length === 0) return false;
    const index = random.drawInteger(pendingRequests.length);
    const [{ config, resolve, reject }] = pendingRequests.splice(index, 1);
    const response = await fetchResponse(config);
    if (response && config.validateStatus(response.status)) resolve(response);
    else reject(new AxiosError(`${config.url} failed`, undefined, config, undefined, response));
    await flushPromises();
    return true;
  }

  async function deliverUntilSettled(promise) {
    let isSettled = false;
    Promise.allSettled([promise]).then(() => (isSettled = true));
    while (!isSettled) await deliverRequest();
    return promise;
  }

  return network;
}
