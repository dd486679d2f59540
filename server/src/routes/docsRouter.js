import { Router } from 'express';
import swaggerUi from 'swagger-ui-express';
import * as controller from '../controllers/docsController.js';

const referencePage = swaggerUi.setup(null, {
  customSiteTitle: 'Tercet API',
  customCss: '.swagger-ui .topbar { display: none }',
  // The default validatorUrl would send the document's address to a hosted service.
  swaggerOptions: { url: '../openapi.json', validatorUrl: null, docExpansion: 'none' },
});

export const docsRouter = Router()
  .get('/openapi.json', controller.getOpenApiDocument)
  .use('/docs', swaggerUi.serve)
  .get('/docs', referencePage);
