import Package from 'lucide-react-native/icons/package';
import * as ROUTES from '../../core/routes';
import { ProductFormScreen } from './screens/ProductFormScreen';
import { ProductsScreen } from './screens/ProductsScreen';
import strings from './strings.json';

export const productsFeature = {
  name: 'products',
  strings,
  screens: [
    { name: ROUTES.PRODUCTS, component: ProductsScreen, permission: 'opportunities.read' },
    {
      name: ROUTES.PRODUCT_FORM,
      component: ProductFormScreen,
      permission: 'products.edit',
      isForm: true,
    },
  ],
  menuItems: [
    {
      section: 'sales',
      screen: ROUTES.PRODUCTS,
      labelKey: 'products:title',
      icon: Package,
      permission: 'opportunities.read',
    },
  ],
  recordTypes: [
    {
      entity: 'products',
      parentType: 'product',
      labelKey: 'products:product',
      fieldsKey: 'products:fields',
      icon: Package,
      getTitle: (product) => product.name,
      listScreen: ROUTES.PRODUCTS,
      formScreen: ROUTES.PRODUCT_FORM,
    },
  ],
};
