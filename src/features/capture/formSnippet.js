import he from 'he';
import { t } from 'i18next';

/** Returns an HTML form for a web form's record. The server drops a post that fills `_gotcha`. */
export function buildFormSnippet({ url, consentText, consentValue, privacyUrl }) {
  const getLabel = (name) => he.escape(t(`capture:snippet.${name}`));

  const lines = [
    `<p><label>${getLabel('name')} <input name="name" autocomplete="name" required></label></p>`,
    `<p><label>${getLabel('email')} <input name="email" type="email" autocomplete="email" required></label></p>`,
    `<p><label>${getLabel('phone')} <input name="phone" type="tel" autocomplete="tel"></label></p>`,
    `<p><label>${getLabel('company')} <input name="company" autocomplete="organization"></label></p>`,
    `<p><label>${getLabel('message')} <textarea name="message"></textarea></label></p>`,
    consentText &&
      `<p><label><input name="consent" type="checkbox" value="${consentValue ?? 'yes'}"> ${he.escape(consentText)}</label></p>`,
    '<div hidden><input name="_gotcha" tabindex="-1" autocomplete="off"></div>',
    `<button type="submit">${getLabel('submit')}</button>`,
    privacyUrl && `<p><a href="${he.escape(privacyUrl)}">${getLabel('privacy')}</a></p>`,
  ].filter(Boolean);

  return `<form action="${he.escape(url)}" method="post" accept-charset="utf-8">
  ${lines.join('\n  ')}
</form>`;
}
