/** Replaces the global WebSocket. It connects to nothing: the test plays the server. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  readonly sentMessages: unknown[] = [];
  isClosed = false;
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }

  static getLatest(): FakeWebSocket {
    const socket = FakeWebSocket.instances.at(-1);
    if (!socket) throw new Error('No WebSocket has been created.');
    return socket;
  }

  send(data: string): void {
    this.sentMessages.push(JSON.parse(data));
  }

  close(): void {
    this.emitClose(1000);
  }

  acceptConnection(): void {
    this.onopen?.();
    this.emitMessage('ready');
  }

  emitMessage(type: string): void {
    this.onmessage?.({ data: JSON.stringify({ type }) });
  }

  emitClose(code: number): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.onclose?.({ code });
  }
}
