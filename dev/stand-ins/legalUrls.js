export const LEGAL_URLS = {
  terms: 'https://example.com/terms',
  privacy: 'https://example.com/privacy',
};
