import { expect } from 'vitest';
import { readData } from './apiClient.js';

export async function erasePerson(client, email) {
  const { id } = await readData(client.http.post('/privacy/erasures').send({ email }));
  await expect
    .poll(() => client.getData('/privacy/erasures'))
    .toContainEqual(expect.objectContaining({ id, state: 'completed' }));
}
