import { sequelize } from '../config/database.js';
import { sendData } from './responses.js';

export async function getHealth(_request, response) {
  await sequelize.authenticate();
  sendData(response, { status: 'ok' });
}
