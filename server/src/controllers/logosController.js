import { getPublicLogo } from '../services/core/brand/logos.js';

export async function getLogo({ params }, response) {
  const logo = await getPublicLogo(params.workspaceSlug);
  response
    .set({
      'Cache-Control': 'public, max-age=3600',
      'Cross-Origin-Resource-Policy': 'cross-origin',
    })
    .type('png')
    .send(logo);
}
