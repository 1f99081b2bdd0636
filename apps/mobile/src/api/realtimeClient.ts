import { focusManager, onlineManager } from '@tanstack/react-query';

import { type AuthenticatedClient, REQUEST_TIMEOUT_MS } from './client';
import type { RealtimeEvent } from './generated/endpoints.schemas';

const HEARTBEAT_INTERVAL_MS = 25_000;
const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;
const INVALID_TOKEN_CLOSE_CODE = 4401;
const FORBIDDEN_CLOSE_CODE = 4403;

interface RealtimeClientOptions extends Omit<AuthenticatedClient, 'api'> {
  /** The HTTP or HTTPS address of the server. */
  serverUrl: string;
  /** Called on every connection. Events that were sent before it are lost. */
  onConnected: () => void;
  onEvent: (event: RealtimeEvent) => void;
  /** The account is disabled, or must give consent or change its password. */
  onForbidden: () => void;
}

/** Randomised, so that a class's devices do not all reconnect at once. */
function getReconnectDelayMs(failureCount: number): number {
  const backoffMs = Math.min(MAX_BACKOFF_MS, INITIAL_BACKOFF_MS * 2 ** failureCount);
  return backoffMs * (0.5 + Math.random() / 2);
}

/** Keeps a WebSocket open while the app is active and online. Returns a function that stops. */
export function startRealtimeClient(options: RealtimeClientOptions): () => void {
  const { serverUrl, getTokens, renewAccessToken, onConnected, onEvent, onForbidden } = options;
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isConnected = false;
  let isStopped = false;

  /** One timer serves as the reconnect delay, the heartbeat interval and the heartbeat timeout. */
  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(callback, delayMs);
  }

  function closeSocket(): void {
    clearTimeout(timer);
    isConnected = false;
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = undefined;
  }

  function scheduleReconnect(): void {
    closeSocket();
    restartTimer(openSocket, getReconnectDelayMs(failureCount));
    failureCount += 1;
  }

  /** Android does not report a dead connection, so a missing pong counts as one. */
  function sendHeartbeat(): void {
    restartTimer(scheduleReconnect, REQUEST_TIMEOUT_MS);
    socket?.send('ping');
  }

  function handleMessage(event: RealtimeEvent): void {
    if (event.type !== 'pong') return onEvent(event);
    // The first pong confirms that the server has accepted the token.
    if (!isConnected) onConnected();
    isConnected = true;
    failureCount = 0;
    restartTimer(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  }

  async function handleClose(closeCode: number | undefined, accessToken: string): Promise<void> {
    closeSocket();
    if (closeCode === FORBIDDEN_CLOSE_CODE) onForbidden();
    if (closeCode === INVALID_TOKEN_CLOSE_CODE) {
      // A rejected refresh signs the user out. After any other failure the next attempt repeats it.
      await renewAccessToken(accessToken).catch(() => undefined);
    }
    if (!socket) scheduleReconnect();
  }

  function openSocket(): void {
    closeSocket();
    if (!onlineManager.isOnline() || !focusManager.isFocused()) return;
    const { accessToken } = getTokens();
    socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/ws?token=${accessToken}`);
    socket.onopen = sendHeartbeat;
    socket.onmessage = ({ data }) => handleMessage(JSON.parse(data) as RealtimeEvent);
    socket.onclose = ({ code }) => void handleClose(code, accessToken);
    restartTimer(scheduleReconnect, REQUEST_TIMEOUT_MS);
  }

  const unsubscribeFromOnline = onlineManager.subscribe(openSocket);
  const unsubscribeFromFocus = focusManager.subscribe(openSocket);
  openSocket();

  return () => {
    isStopped = true;
    unsubscribeFromOnline();
    unsubscribeFromFocus();
    closeSocket();
  };
}
