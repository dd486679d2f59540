import * as forecast from '../services/sales/opportunities/forecast.js';
import * as pipeline from '../services/sales/opportunities/pipeline.js';
import { sendData } from './responses.js';

export async function getPipeline({ context, query }, response) {
  sendData(response, await pipeline.getPipeline(context, query));
}

export async function getForecast({ context, query }, response) {
  sendData(response, await forecast.getForecast(context, query));
}
