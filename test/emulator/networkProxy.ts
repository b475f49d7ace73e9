import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import type { AddressInfo, Server, Socket } from 'node:net';
import type { EmulatorPorts } from '../../dev/connectEmulators';
import { LOOPBACK_HOST, PORTS } from '../../dev/emulators';

type EmulatorName = keyof EmulatorPorts;

/** Forwards one client's TCP connections to the test emulators, so that a test can cut them. */
export class NetworkProxy {
  private readonly servers: Server[] = [];
  private readonly sockets = new Set<Socket>();
  private heldSockets: Socket[] = [];
  private isOnline = true;

  /** Starts listening and returns the ports that the client connects to. */
  async start(): Promise<EmulatorPorts> {
    return {
      auth: await this.startServer('auth'),
      firestore: await this.startServer('firestore'),
      functions: await this.startServer('functions'),
    };
  }

  goOffline() {
    this.isOnline = false;
    for (const socket of this.sockets) socket.destroy();
  }

  goOnline() {
    this.isOnline = true;
    for (const socket of this.heldSockets) {
      if (!socket.destroyed) this.forwardSocket(socket, 'firestore');
    }
    this.heldSockets = [];
  }

  async close() {
    this.goOffline();
    await Promise.all(this.servers.map((server) => once(server.close(), 'close')));
  }

  private async startServer(name: EmulatorName) {
    const server = createServer({ noDelay: true }, (socket) => this.acceptSocket(socket, name));
    this.servers.push(server);
    await once(server.listen(0, LOOPBACK_HOST), 'listening');
    return (server.address() as AddressInfo).port;
  }

  private acceptSocket(socket: Socket, name: EmulatorName) {
    this.trackSocket(socket);
    if (this.isOnline) this.forwardSocket(socket, name);
    // Refusing the connection would start gRPC's own backoff, which a phone does not have.
    else if (name === 'firestore') this.heldSockets.push(socket);
    else socket.resetAndDestroy();
  }

  private forwardSocket(socket: Socket, name: EmulatorName) {
    const emulatorSocket = connect({ host: LOOPBACK_HOST, port: PORTS.test[name], noDelay: true });
    this.trackSocket(emulatorSocket);
    socket.on('close', () => emulatorSocket.destroy());
    emulatorSocket.on('error', () => socket.destroy());
    socket.pipe(emulatorSocket).pipe(socket);
  }

  private trackSocket(socket: Socket) {
    this.sockets.add(socket);
    socket.on('error', () => socket.destroy());
    socket.on('close', () => this.sockets.delete(socket));
  }
}
