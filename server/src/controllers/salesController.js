import * as contactSummary from '../services/insights/customerSummaries/contactSummary.js';
import * as salesDashboard from '../services/insights/dashboards/salesDashboard.js';
import * as forecast from '../services/sales/opportunities/forecast.js';
import * as pipeline from '../services/sales/opportunities/pipeline.js';
import * as search from '../services/insights/search/search.js';
import { sendData } from './responses.js';

export async function getSalesDashboard({ context }, response) {
  sendData(response, await salesDashboard.getSalesDashboard(context));
}

export async function getPipeline({ context, query }, response) {
  sendData(response, await pipeline.getPipeline(context, query));
}

export async function getForecast({ context, query }, response) {
  sendData(response, await forecast.getForecast(context, query));
}

export async function searchRecords({ context, query }, response) {
  sendData(response, await search.searchRecords(context, query));
}

export async function getContactSummary({ context, params }, response) {
  sendData(response, await contactSummary.getContactSummary(context, params.id));
}
