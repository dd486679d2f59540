export function createCustomFieldFixture(client, values = {}) {
  return client.createRecord('custom-fields', {
    entity: 'leads',
    name: 'Seats',
    type: 'number',
    ...values,
  });
}
