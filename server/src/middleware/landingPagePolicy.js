import helmet from 'helmet';
import { settings } from '../config/settings.js';

/** A page's content can show images from any site, and runs no script. */
export const setLandingPagePolicy = helmet.contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: [new URL(settings.publicUrl).origin],
    imgSrc: ["'self'", 'https:', 'data:'],
    styleSrc: ["'unsafe-inline'"],
  },
});
