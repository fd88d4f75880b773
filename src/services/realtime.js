import { io } from 'socket.io-client';

const RECONNECT_DELAY_MS = 5000;

/**
 * Opens the socket and returns the function that closes it. `onConnect()` runs after each
 * handshake, and `onEvent(eventName, payload)` for each event.
 */
export function connectRealtime({ apiUrl, getAccessToken, onConnect, onEvent }) {
  let isTokenRefused = false;
  let isClosed = false;
  let reconnectTimer;
  const socket = io(apiUrl, { transports: ['websocket'], forceNew: true, auth: sendToken });

  async function sendToken(send) {
    try {
      send({ token: await getAccessToken({ forceRefresh: isTokenRefused }) });
    } catch {
      scheduleReconnect(RECONNECT_DELAY_MS);
    }
  }

  function scheduleReconnect(delayMs) {
    socket.disconnect();
    clearTimeout(reconnectTimer);
    if (!isClosed) reconnectTimer = setTimeout(() => socket.connect(), delayMs);
  }

  socket.onAny(onEvent);
  socket.on('connect', () => {
    isTokenRefused = false;
    onConnect();
  });
  // Socket.IO reconnects by itself after a transport failure, but not after the server's refusal.
  socket.on('connect_error', () => {
    if (socket.active) return;
    scheduleReconnect(isTokenRefused ? RECONNECT_DELAY_MS : 0);
    isTokenRefused = true;
  });
  // A password change causes this too. The delay lets its response replace the revoked tokens.
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') scheduleReconnect(RECONNECT_DELAY_MS);
  });

  return function closeSocket() {
    isClosed = true;
    clearTimeout(reconnectTimer);
    socket.disconnect();
  };
}
