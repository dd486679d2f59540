import { vendorCallbacksRouter } from '../routes/vendorCallbacksRouter.js';

export const vendorsFeature = {
  publicRouters: [vendorCallbacksRouter],
};
