import { once } from 'node:events';
import { connect, createServer, type NetConnectOpts, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** Lets a test cut the log server's connections without stopping a database that others may use. */
export class TcpRelay {
  private isConnected = true;
  private readonly sockets = new Set<Socket>();
  private readonly server = createServer({ noDelay: true }, (socket) => {
    if (!this.isConnected) {
      socket.destroy();
      return;
    }
    this.sockets.add(socket);
    pipeline(socket, connect(this.destination), socket, () => this.sockets.delete(socket));
  });

  constructor(private readonly destination: NetConnectOpts) {}

  /** Returns the loopback port. */
  async listen() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return this.server.address().port;
  }

  disconnect() {
    this.isConnected = false;
    for (const socket of this.sockets) socket.destroy();
  }

  reconnect() {
    this.isConnected = true;
  }

  close() {
    this.disconnect();
    this.server.close();
  }
}
