/** @returns {Promise<import('../../api/schema').components['schemas']['SalesDashboard']>} */
export function fetchSalesDashboard(api) {
  return api.get('/dashboard/sales');
}
