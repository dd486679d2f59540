import * as trash from '../services/governance/trash/trash.js';
import { sendData } from './responses.js';

export async function listTrashEntries({ context, query }, response) {
  const { data, meta } = await trash.listTrashEntries(context, query);
  sendData(response, data, meta);
}

export async function restoreTrashEntry({ context, params, body }, response) {
  const { data, meta } = await trash.restoreTrashEntry(context, params.id, body);
  sendData(response, data, meta);
}

export async function restoreTrashEntries({ context, body }, response) {
  sendData(response, await trash.restoreTrashEntries(context, body));
}
