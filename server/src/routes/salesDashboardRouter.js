import { Router } from 'express';
import * as controller from '../controllers/salesDashboardController.js';

export const salesDashboardRouter = Router().get('/dashboard/sales', controller.getSalesDashboard);
