import { renderMailHtml } from '../../../views/render.js';
import { mergeText, renderMarkdown } from './markdown.js';

/** Returns `{ subject, body, text, html }`. Only `text` and `html` hold the optional links. */
export function renderTemplate(template, mergeValues, { ratingLinks = [], unsubscribeUrl }) {
  const subject = mergeText(template.subject, mergeValues);
  const { html: bodyHtml, text: body } = renderMarkdown(template.body, mergeValues);

  const ratingLines = ratingLinks.map(({ rating, label, url }) => `${rating} (${label}): ${url}`);
  const unsubscribeLines = unsubscribeUrl ? [`Unsubscribe: ${unsubscribeUrl}`] : [];

  return {
    subject,
    body,
    text: [body, '', ...ratingLines, ...unsubscribeLines].join('\n').trim(),
    html: renderMailHtml('templateMail', {
      subject,
      senderName: mergeValues.workspaceName,
      bodyHtml,
      ratingLinks,
      unsubscribeUrl,
    }),
  };
}
