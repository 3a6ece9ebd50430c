import { z } from 'zod';

import { getBackoffDelay } from '@/models/backoff';

import type { Authentication } from './authentication';
import { REQUEST_TIMEOUT_MS } from './client';

const MESSAGE_TYPES = [
  'ready',
  'account',
  'records',
  'grants',
  'sharedPatients',
  'prescriptions',
  'catalog',
  'communications',
] as const;

/** `ready` opens each connection. The server does not replay the events sent before it. */
export type LiveMessageType = (typeof MESSAGE_TYPES)[number];

const INVALID_TOKEN_CLOSE_CODE = 4401;

const messageSchema = z.object({ type: z.enum(MESSAGE_TYPES) });

interface LiveSocketOptions {
  apiUrl: string;
  authentication: Pick<Authentication, 'tokens' | 'refreshTokens'>;
  onMessage: (type: LiveMessageType) => void;
}

/** Returns undefined for a message that this version of the app does not know. */
function parseMessageType(data: string): LiveMessageType | undefined {
  try {
    return messageSchema.parse(JSON.parse(data)).type;
  } catch {
    return undefined;
  }
}

/** A connection to `/live` that reconnects from `open` until `close`. It is opened only once. */
export class LiveSocket {
  private socket: WebSocket | null = null;
  /** The deadline for `ready` while connecting, or the delay before the next attempt. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isClosed = false;

  constructor(private readonly options: LiveSocketOptions) {}

  open(): void {
    const { apiUrl, authentication } = this.options;
    const { accessToken } = authentication.tokens;
    const socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/live`);
    socket.onopen = () => socket.send(JSON.stringify({ accessToken }));
    socket.onmessage = ({ data }) => this.handleMessage(data);
    socket.onclose = ({ code }) => {
      if (code === INVALID_TOKEN_CLOSE_CODE) void this.reconnectWithNewToken(accessToken);
      else this.reconnectWithBackoff();
    };
    this.socket = socket;
    this.timer = setTimeout(() => this.reconnectWithBackoff(), REQUEST_TIMEOUT_MS);
  }

  close(): void {
    this.isClosed = true;
    this.disconnect();
  }

  private handleMessage(data: string): void {
    const type = parseMessageType(data);
    if (type === 'ready') {
      clearTimeout(this.timer);
      this.failureCount = 0;
    }
    if (type) this.options.onMessage(type);
  }

  private disconnect(): void {
    clearTimeout(this.timer);
    if (!this.socket) return;
    this.socket.onopen = null;
    this.socket.onmessage = null;
    this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
  }

  private scheduleReconnection(delayMs: number): void {
    this.failureCount += 1;
    if (!this.isClosed) this.timer = setTimeout(() => this.open(), delayMs);
  }

  private reconnectWithBackoff(): void {
    this.disconnect();
    this.scheduleReconnection(getBackoffDelay(this.failureCount + 1));
  }

  private async reconnectWithNewToken(rejectedToken: string): Promise<void> {
    const { authentication } = this.options;
    this.disconnect();
    try {
      // An HTTP request may have replaced the token since this connection sent it.
      if (authentication.tokens.accessToken === rejectedToken) await authentication.refreshTokens();
    } catch {
      // A rejected refresh ends the session, which closes this socket.
      return this.reconnectWithBackoff();
    }
    // Expiry is routine, but a server that rejects new tokens too must not cause a tight loop.
    if (this.failureCount === 0) this.scheduleReconnection(0);
    else this.reconnectWithBackoff();
  }
}
