import * as auditLog from '../services/governance/audit/auditLog.js';
import { sendData } from './responses.js';

export async function listAuditEvents({ context, query }, response) {
  const { data, meta } = await auditLog.listAuditEvents(context, query);
  sendData(response, data, meta);
}
