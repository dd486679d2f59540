import { assertHealthy } from '../services/core/health/healthCheck.js';
import { sendData } from './responses.js';

export async function getHealth(_request, response) {
  await assertHealthy();
  sendData(response, { status: 'ok' });
}
