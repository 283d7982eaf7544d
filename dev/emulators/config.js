// No Node imports: the preview and a phone build load this file too.

const HOST = '127.0.0.1';
const REGION = 'us-central1';

// Offsets that are multiples of 100 give disjoint sets of ports.
const BASE_PORTS = {
  auth: 9099,
  firestore: 8080,
  firestoreWebsocket: 9150,
  functions: 5001,
  hub: 4410,
  logging: 4520,
  eventarc: 9230,
  tasks: 9440,
  smtp: 2525,
  inbox: 2526,
};

export const getEmulatorConfig = (portOffset = 0) => {
  // The CLI keeps one running hub per project id. "demo-" rules out real services.
  const projectId = `demo-appliance-timer-${portOffset}`;
  const ports = Object.fromEntries(
    Object.entries(BASE_PORTS).map(([name, port]) => [name, port + portOffset]),
  );
  return {
    portOffset,
    projectId,
    host: HOST,
    ports,
    functionsUrl: `http://${HOST}:${ports.functions}/${projectId}/${REGION}`,
    inboxUrl: `http://${HOST}:${ports.inbox}`,
    firebaseOptions: { projectId, apiKey: 'demo-key', appId: 'demo-app' },
  };
};

/** Returns the configuration for EMULATOR_PORT_OFFSET. Node only. */
export const readEmulatorConfig = () => {
  const text = process.env.EMULATOR_PORT_OFFSET ?? '0';
  if (!/^\d{1,4}$/.test(text)) {
    throw new RangeError(
      `EMULATOR_PORT_OFFSET must be an integer from 0 to 9999, received ${text}`,
    );
  }
  return getEmulatorConfig(Number(text));
};
