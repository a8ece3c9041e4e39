import type { TokenManager } from './TokenManager';

const UNAUTHORIZED_CLOSE_CODE = 4401;
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

interface SocketOptions<Message> {
  url: string;
  tokenManager: TokenManager;
  onMessage: (message: Message) => void;
  onDisconnect: () => void;
}

/** An authenticated JSON socket that reconnects with jittered exponential backoff until closed. */
export class ReconnectingSocket<Message> {
  private socket: WebSocket | undefined;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private retryDelayMs = MIN_RETRY_DELAY_MS;
  private isClosed = false;

  constructor(private readonly options: SocketOptions<Message>) {}

  connect(): void {
    this.options.tokenManager.getAccessToken().then(
      (accessToken) => this.openSocket(accessToken),
      () => this.scheduleReconnect(),
    );
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.retryTimer);
    this.socket?.close();
  }

  private openSocket(accessToken: string): void {
    if (this.isClosed) return;
    const socket = new WebSocket(this.options.url);
    this.socket = socket;
    socket.onopen = () => socket.send(JSON.stringify({ accessToken }));
    socket.onmessage = (event: MessageEvent<string>) => {
      if (this.isClosed) return;
      this.retryDelayMs = MIN_RETRY_DELAY_MS;
      this.options.onMessage(JSON.parse(event.data) as Message);
    };
    // Every error event is followed by a close event, which schedules the reconnect.
    socket.onerror = () => undefined;
    socket.onclose = (event) => {
      if (event.code === UNAUTHORIZED_CLOSE_CODE) {
        this.options.tokenManager.markRejected(accessToken);
      }
      this.scheduleReconnect();
    };
  }

  private scheduleReconnect(): void {
    if (this.isClosed) return;
    this.options.onDisconnect();
    this.retryTimer = setTimeout(() => this.connect(), this.retryDelayMs * (1 + Math.random() / 2));
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }
}
