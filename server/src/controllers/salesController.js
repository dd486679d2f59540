import * as forecast from '../services/sales/opportunities/forecast.js';
import * as history from '../services/sales/opportunities/opportunityHistory.js';
import * as pipeline from '../services/sales/opportunities/pipeline.js';
import { sendData } from './responses.js';

export async function getPipeline({ context, query }, response) {
  sendData(response, await pipeline.getPipeline(context, query));
}

export async function getForecast({ context, query }, response) {
  sendData(response, await forecast.getForecast(context, query));
}

export async function getOpportunityHistory({ context, params }, response) {
  sendData(response, await history.getOpportunityHistory(context, params.id));
}
