import * as contactSummary from '../services/insights/customerSummaries/contactSummary.js';
import * as marketingDashboard from '../services/insights/dashboards/marketingDashboard.js';
import * as salesDashboard from '../services/insights/dashboards/salesDashboard.js';
import * as supportDashboard from '../services/insights/dashboards/supportDashboard.js';
import * as likelyDuplicates from '../services/insights/search/likelyDuplicates.js';
import * as search from '../services/insights/search/search.js';
import { sendData } from './responses.js';

export async function getSalesDashboard({ context }, response) {
  sendData(response, await salesDashboard.getSalesDashboard(context));
}

export async function getSupportDashboard({ context }, response) {
  sendData(response, await supportDashboard.getSupportDashboard(context));
}

export async function getMarketingDashboard({ context }, response) {
  sendData(response, await marketingDashboard.getMarketingDashboard(context));
}

export async function listLikelyDuplicates({ context, query }, response) {
  sendData(response, await likelyDuplicates.listLikelyDuplicates(context, query));
}

export async function searchRecords({ context, query }, response) {
  sendData(response, await search.searchRecords(context, query));
}

export async function getContactSummary({ context, params }, response) {
  sendData(response, await contactSummary.getContactSummary(context, params.id));
}
