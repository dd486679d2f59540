import { randomInt } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { Router } from 'express';
import Mustache from 'mustache';
import { buildDemoPerson } from '../seed/demoPeople.js';

const UNUSED_PERSON_INDEX_RANGE = [560, 667];

const homeTemplate = readFileSync(new URL('homePage.mustache', import.meta.url), 'utf8');

/** Serves the page that shows API tokens and submits lead forms. */
export function createHomeRouter({ hubspot, pipedrive, meta, linkedin }) {
  const networks = { meta, linkedin };

  function showHomePage({ query }, response) {
    const apiTokens = [hubspot, pipedrive].map(({ name, demoAccount }) => ({
      name,
      token: demoAccount.issueToken('api'),
    }));
    const pages = Object.entries(networks).flatMap(([provider, { name, demoAccount }]) =>
      demoAccount.pages.map((page) => ({ ...page, provider, vendorName: name })),
    );
    response.send(
      Mustache.render(homeTemplate, { apiTokens, pages, submittedName: query.submittedName }),
    );
  }

  async function submitLead({ params }, response) {
    const { demoAccount, deliverLead } = networks[params.provider];
    const person = buildDemoPerson(randomInt(...UNUSED_PERSON_INDEX_RANGE));

    await deliverLead(demoAccount.addLead({ id: params.pageId }, person));
    response.redirect(303, `/?submittedName=${person.firstName} ${person.lastName}`);
  }

  return Router().get('/', showHomePage).post('/leads/:provider/:pageId', submitLead);
}
