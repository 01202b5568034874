export const PROJECT_ID = 'demo-fiveside';
export const FIREBASE_OPTIONS = { projectId: PROJECT_ID, apiKey: 'demo-api-key' };

/** `DEV_HOST` serves on another address of this computer, for a phone on the same network. */
export const HOST = process.env.DEV_HOST ?? '127.0.0.1';

export const DEFAULT_PORTS = {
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
