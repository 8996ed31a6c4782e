import { once } from 'node:events';
import { connect, createServer } from 'node:net';

const LOOPBACK_HOST = '127.0.0.1';

/** Forwards loopback connections to one emulator, and injects network faults. */
export class TcpProxy {
  /** `open`, `refused` or `stalled`. It applies to new connections. */
  mode = 'open';
  connections = new Set();
  requestFault = null;

  async start(targetPort) {
    this.targetPort = targetPort;
    this.server = createServer((client) => this.acceptClient(client));
    await once(this.server.listen(0, LOOPBACK_HOST), 'listening');
    return this.server.address().port;
  }

  stop() {
    this.refuse();
    this.server.close();
  }

  /** Resets open and new connections. */
  refuse() {
    this.mode = 'refused';
    for (const connection of this.connections) connection.close();
  }

  /** Buffers the traffic of open and new connections until `restore`. */
  stall() {
    this.mode = 'stalled';
    this.stallOpenRequests(/^/);
  }

  /** Stalls only the open connections whose latest request matches `pattern`. */
  stallOpenRequests(pattern) {
    for (const connection of this.connections) {
      if (pattern.test(connection.requestText)) connection.isStalled = true;
    }
  }

  /** Holds the next request that matches `pattern`, and resolves with its text. */
  stallNextRequest(pattern) {
    return new Promise((onMatch) => {
      this.requestFault = { pattern, flags: { isStalled: true }, onMatch };
    });
  }

  /** Delivers the next request that matches `pattern`, and resets its connection at the reply. */
  dropNextReply(pattern) {
    this.requestFault = { pattern, flags: { shouldDropReply: true } };
  }

  /** Ends every fault, and delivers the buffered traffic. */
  restore() {
    this.mode = 'open';
    for (const connection of this.connections) {
      connection.isStalled = false;
      for (const deliver of connection.backlog.splice(0)) deliver();
    }
  }

  recordRequest(connection, text) {
    connection.requestText = /^(GET|POST) /.test(text) ? text : connection.requestText + text;
    if (!this.requestFault?.pattern.test(connection.requestText)) return;
    Object.assign(connection, this.requestFault.flags);
    this.requestFault.onMatch?.(connection.requestText);
    this.requestFault = null;
  }

  acceptClient(client) {
    if (this.mode === 'refused') {
      client.resetAndDestroy();
      return;
    }
    const upstream = connect(this.targetPort, LOOPBACK_HOST);
    const connection = {
      isStalled: this.mode === 'stalled',
      shouldDropReply: false,
      requestText: '',
      backlog: [],
      close: () => {
        this.connections.delete(connection);
        client.destroy();
        upstream.destroy();
      },
    };
    this.connections.add(connection);

    function forwardEvent(deliver) {
      if (connection.isStalled) connection.backlog.push(deliver);
      else deliver();
    }
    client.on('data', (chunk) => {
      this.recordRequest(connection, chunk.toString());
      forwardEvent(() => upstream.write(chunk));
    });
    upstream.on('data', (chunk) => {
      if (connection.shouldDropReply) connection.close();
      else forwardEvent(() => client.write(chunk));
    });
    upstream.on('end', () => forwardEvent(() => client.end()));
    upstream.on('error', connection.close);
    client.on('error', connection.close);
    client.on('close', connection.close);
  }
}
