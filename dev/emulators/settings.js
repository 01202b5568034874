export const PROJECT_ID = 'demo-fiveside';
export const HOST = '127.0.0.1';

const DEFAULT_PORTS = {
  auth: 9099,
  firestore: 8080,
  firestoreWebSocket: 9150,
  functions: 5001,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
  metro: 8081,
  preview: 8090,
};

/** `PORT_OFFSET` shifts every port, so that two checkouts can run at once. */
export function getPorts(offset = Number(process.env.PORT_OFFSET ?? 0)) {
  return Object.fromEntries(
    Object.entries(DEFAULT_PORTS).map(([name, port]) => [name, port + offset]),
  );
}
