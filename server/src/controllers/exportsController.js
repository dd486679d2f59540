import * as exportService from '../services/dataTransfer/exports/exports.js';
import { sendCsvFile } from './fileResponses.js';

export async function exportRecords({ context, params, query }, response) {
  await sendCsvFile(
    response,
    await exportService.exportRecords(context, params.entityName, { ...query }),
  );
}

export async function exportCampaignRecipients({ context, query }, response) {
  await sendCsvFile(response, await exportService.exportCampaignRecipients(context, query));
}
