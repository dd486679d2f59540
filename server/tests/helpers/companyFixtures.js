export function createCompanyFixture(client, values = {}) {
  return client.createRecord('companies', { name: 'Kestrel Aviation', ...values });
}
