import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { emulatorConfig } from '../../support/emulators';

const SERVICES = ['auth', 'firestore', 'functions'];

/**
 * Starts one device's TCP proxies to the emulators. `mode` is 'open', 'refused'
 * (connections are reset), 'stalled' (no byte passes) or 'repliesStalled'.
 */
export const startNetwork = async () => {
  const { host } = emulatorConfig;
  const links = new Set();
  let mode = 'open';

  const applyMode = ({ client, upstream }) => {
    if (mode === 'refused') {
      client.destroy();
      return;
    }
    client[mode === 'stalled' ? 'pause' : 'resume']();
    upstream[mode === 'open' ? 'resume' : 'pause']();
  };

  const forwardConnection = (client, service) => {
    const port = emulatorConfig.ports[service];
    const upstream = connect({ port, host, noDelay: true });
    const link = { service, client, upstream };
    links.add(link);
    [
      [client, upstream],
      [upstream, client],
    ].forEach(([source, target]) => {
      source.on('data', chunk => target.write(chunk));
      source.on('error', () => target.destroy());
      source.on('close', () => {
        links.delete(link);
        target.destroySoon();
      });
    });
    applyMode(link);
  };

  const servers = SERVICES.map(service =>
    createServer({ noDelay: true }, client =>
      forwardConnection(client, service),
    ).listen(0, host),
  );
  await Promise.all(servers.map(server => once(server, 'listening')));

  const destroyLink = ({ client, upstream }) => {
    client.destroy();
    upstream.destroy();
  };

  return {
    host,
    ports: Object.fromEntries(
      SERVICES.map((service, index) => [
        service,
        servers[index].address().port,
      ]),
    ),
    getMode: () => mode,
    setMode: value => {
      mode = value;
      links.forEach(applyMode);
    },
    /** Discards what Firestore has in transit. Resetting an idle HTTP connection would fail the next fetch. */
    resetFirestore: () =>
      [...links]
        .filter(link => link.service === 'firestore')
        .forEach(destroyLink),
    stop: () => {
      links.forEach(destroyLink);
      servers.forEach(server => server.close());
    },
  };
};
