import { readFileSync } from 'node:fs';
import { Router } from 'express';
import Mustache from 'mustache';

const pageTemplate = readFileSync(new URL('mailPage.mustache', import.meta.url), 'utf8');

export function createMailRouter(mailRecorder) {
  return Router()
    .get('/mail', (_request, response) => {
      response.send(Mustache.render(pageTemplate, { mails: mailRecorder.listMails().reverse() }));
    })
    .get('/mail/messages', (request, response) => {
      response.json(mailRecorder.listMails(request.query.to));
    });
}
