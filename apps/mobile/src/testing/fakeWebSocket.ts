import { act } from '@testing-library/react-native';

/** Replaces the global WebSocket. A test plays the server through its methods. */
export class FakeWebSocket {
  static instances = [];

  isClosed = false;
  isResponsive = true;

  constructor(url) {
    this.url = url;
    FakeWebSocket.instances.push(this);
  }

  send() {
    if (this.isResponsive) this.receiveEvent({ type: 'pong' });
  }

  close() {
    this.isClosed = true;
  }

  acceptConnection() {
    this.onopen();
  }

  receiveEvent(event) {
    this.onmessage({ data: JSON.stringify(event) });
  }

  closeFromServer(code) {
    this.onclose({ code });
  }
}

export function installFakeWebSocket() {
  FakeWebSocket.instances = [];
  global.WebSocket = FakeWebSocket;
}

export function getLatestSocket() {
  return FakeWebSocket.instances.at(-1);
}

export async function emitEvent(type, ids = {}) {
  await act(async () => getLatestSocket().receiveEvent({ type, ...ids }));
}
