import { readFileSync } from 'node:fs';
import { escape, memoize } from 'es-toolkit';
import Mustache from 'mustache';
import { getBrand } from '../services/core/brand/brand.js';

const PRODUCT_BRAND = getBrand({});

const readTemplate = memoize((templateName) =>
  readFileSync(new URL(`${templateName}.mustache`, import.meta.url), 'utf8'),
);

/** A template includes another by its file name, and a layout its content as `content`. */
function renderView(templateName, values, contentName) {
  const readPartial = (name) => readTemplate(name === 'content' ? contentName : name);
  // Mustache's own function also escapes "/" and "=", which some link scanners fail to decode.
  return Mustache.render(readTemplate(templateName), values, readPartial, {
    escape: (value) => escape(String(value)),
  });
}

/**
 * @param {{ title: string, workspace?: object }} values Also the template's own values. With
 *   `workspace`, the page has its name, logo and color.
 */
export function renderPage(templateName, { workspace, ...values }) {
  const brand = workspace ? getBrand(workspace) : PRODUCT_BRAND;
  return renderView(
    'pageLayout',
    { workspaceName: workspace?.name, brand, ...values },
    templateName,
  );
}

/**
 * @param {{ subject: string, workspace?: object, senderName?: string }} values Also the template's
 *   own values. With `workspace`, the email has its name, logo and color.
 */
export function renderMailHtml(templateName, { workspace, ...values }) {
  const brand = workspace ? getBrand(workspace) : PRODUCT_BRAND;
  return renderView('mailLayout', { senderName: workspace?.name, brand, ...values }, templateName);
}

/** For a part of a page that is sent in pieces. */
export function renderFragment(templateName, values) {
  return renderView(templateName, values);
}

/** @param {{ label: string, url: string, brand: object }} button */
export function renderMailButton(button) {
  return renderView('mailButton', button).trim();
}
