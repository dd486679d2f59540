import { Product } from '../../../models/Product.js';
import { createProduct, deleteProduct, updateProduct } from './products.js';

export const productEntity = {
  name: 'products',
  schemaName: 'Product',
  model: Product,
  parentType: 'product',
  getTitle: (product) => product.name,
  decimalFields: ['unitPrice', 'taxPercent'],
  optionalTextFields: ['sku'],
  permissions: {
    read: 'opportunities.read',
    create: 'products.edit',
    update: 'products.edit',
    delete: 'products.edit',
  },
  buildListQuery: (filters) => ({ where: filters, sort: { field: 'name', direction: 'ASC' } }),
  operations: { create: createProduct, update: updateProduct, delete: deleteProduct },
};
