import { renderMailHtml } from '../../../views/render.js';
import { getBrand } from '../../core/brand/brand.js';
import { compileMailBody } from './markdown.js';
import { mergeText } from './mergeFields.js';

/** Returns `{ subject, body, text, html }`. Only `text` and `html` hold the optional links. */
export function renderTemplate(workspace, template, mergeValues, links) {
  const { ratingLinks = [], unsubscribeUrl } = links;
  const subject = mergeText(template.subject, mergeValues);
  const renderBody = compileMailBody(template.body, getBrand(workspace));
  const { html: bodyHtml, text: body } = renderBody(mergeValues);

  const ratingLines = ratingLinks.map(({ rating, label, url }) => `${rating} (${label}): ${url}`);
  const { postalAddress } = workspace;
  const footerLines = unsubscribeUrl ? [postalAddress, `Unsubscribe: ${unsubscribeUrl}`] : [];

  return {
    subject,
    body,
    text: [body, '', ...ratingLines, ...footerLines.filter(Boolean)].join('\n').trim(),
    html: renderMailHtml('templateMail', {
      subject,
      workspace,
      bodyHtml,
      ratingLinks,
      postalAddress,
      unsubscribeUrl,
    }),
  };
}
