import { buildAlertQuery } from '../services/mail/alerts/alertMessage.js';
import { renderPage } from '../views/render.js';

export function showAlertLinkPage({ query }, response) {
  const page = renderPage('messagePage', {
    title: 'Opening Tercet',
    message: 'If nothing happens, open this link on the phone that has the Tercet app.',
    isSuccess: true,
    appLink: `tercet://notification?${buildAlertQuery({ ...query })}`,
  });
  response.type('html').send(page);
}
