import { CLOSE_CODES, HEARTBEAT_INTERVAL } from '@coaching/core/realtime/protocol';
import { bearerToken } from '../api/client';
import { online, onWake } from '../connection';
import { outbox } from '../offline/outbox';
import { refreshMe } from '../session/session';
import { attachLine, detachLine, realtime, receiveText } from './realtime';
import { openLine, type Line } from './transport';

const LONGEST_SILENCE = 2 * HEARTBEAT_INTERVAL + 5000;
const FIRST_WAIT = 1000;
const LONGEST_WAIT = 30_000;

/** Holds the socket open while someone is signed in. Gives the way to stop. */
export function stayConnected(): () => void {
  let line: Line | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let heardAt = 0;

  function schedule(next: () => void, wait: number): void {
    clearTimeout(timer);
    timer = setTimeout(next, wait);
  }

  function hangUp(): void {
    clearTimeout(timer);
    line?.close();
    line = undefined;
    detachLine();
  }

  /** The wait is random, so that phones do not all return at once to a server that has restarted. */
  function tryAgainLater(): void {
    hangUp();
    schedule(dial, Math.min(LONGEST_WAIT, FIRST_WAIT * 2 ** failures++) * (0.5 + Math.random() / 2));
  }

  function expectNews(): void {
    heardAt = Date.now();
    schedule(tryAgainLater, LONGEST_SILENCE);
  }

  function dial(): void {
    hangUp();
    const token = bearerToken.peek();
    if (!token || !online.peek()) return;
    expectNews();
    line = openLine(token, {
      onOpen() {
        failures = 0;
        if (line) attachLine(line, tryAgainLater);
      },
      onText(text) {
        expectNews();
        receiveText(text);
      },
      onClose(code) {
        // A browser does not tell why a handshake failed; if it was the token, this signs out.
        if (code === CLOSE_CODES.signedOut || !realtime.connected.peek()) void refreshMe();
        tryAgainLater();
      },
    });
  }

  const stops = [
    hangUp,
    online.onChange((isOnline) => isOnline || hangUp()),
    // Timers stand still in the background, where the system also cuts sockets without a word.
    onWake(() => (!line || Date.now() - heardAt > HEARTBEAT_INTERVAL) && dial()),
    realtime.on('standing', refreshMe),
    realtime.onConnected(() => Promise.all([refreshMe(), outbox.flush()])),
  ];
  dial();
  return () => stops.forEach((stop) => stop());
}
