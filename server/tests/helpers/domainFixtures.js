import { randomUUID } from 'node:crypto';
import { readData } from './apiClient.js';

export function generateDomain() {
  return `${randomUUID()}.example`;
}

export function requestDomain(client, domain, values) {
  return client.http.post('/sending-domains').send({ domain, ...values });
}

export function requestVerification(client, { id }) {
  return client.http.post(`/sending-domains/${id}/verify`);
}

export function createDomainFixture(client, domain = generateDomain()) {
  return readData(requestDomain(client, domain));
}
