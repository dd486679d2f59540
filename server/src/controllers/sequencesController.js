import { getSequenceResults } from '../services/automation/sequences/results.js';
import { sendData } from './responses.js';

export async function getResults({ context, params }, response) {
  sendData(response, await getSequenceResults(context, params.id));
}
