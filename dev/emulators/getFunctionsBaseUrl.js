import { REGION } from '../../functions/src/domain/index.js';
import { getPorts, HOST, PROJECT_ID } from './settings.js';

export function getFunctionsBaseUrl() {
  return `http://${HOST}:${getPorts().functions}/${PROJECT_ID}/${REGION}`;
}
