import { readFileSync } from 'node:fs';
import { memoize } from 'es-toolkit';
import Mustache from 'mustache';

const readTemplate = memoize((templateName) =>
  readFileSync(new URL(`${templateName}.mustache`, import.meta.url), 'utf8'),
);

/** @param {{ title: string, workspaceName?: string }} values Also the template's own values. */
export function renderPage(templateName, values) {
  return Mustache.render(readTemplate('pageLayout'), values, {
    content: readTemplate(templateName),
    successIcon: readTemplate('successIcon'),
  });
}

/** @param {{ subject: string, senderName: string }} values Also the template's own values. */
export function renderMailHtml(templateName, values) {
  return Mustache.render(readTemplate('mailLayout'), values, {
    content: readTemplate(templateName),
  });
}
