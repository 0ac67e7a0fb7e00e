export interface SocketFactory {
  /** Opens a WebSocket whose handshake carries `token`. The token is never part of the URL. */
  openSocket(url: string, token: string): WebSocket;
}
