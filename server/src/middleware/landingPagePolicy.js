import helmet from 'helmet';

/** A page's content can show images from any site, and runs no script. */
export const setLandingPagePolicy = helmet.contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: ["'self'"],
    imgSrc: ["'self'", 'https:', 'data:'],
    styleSrc: ["'unsafe-inline'"],
  },
});
