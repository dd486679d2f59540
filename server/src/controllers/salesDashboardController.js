import * as salesDashboard from '../services/dashboard/salesDashboard.js';
import { sendData } from './responses.js';

export async function getSalesDashboard(request, response) {
  sendData(response, await salesDashboard.getSalesDashboard(request.context));
}
