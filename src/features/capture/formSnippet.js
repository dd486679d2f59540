import he from 'he';
import { t } from 'i18next';

/** Returns an HTML form that posts to `formUrl`. The server drops a post that fills `_gotcha`. */
export function buildFormSnippet(formUrl) {
  const getLabel = (name) => he.escape(t(`capture:snippet.${name}`));

  return `<form action="${he.escape(formUrl)}" method="post" accept-charset="utf-8">
  <p><label>${getLabel('name')} <input name="name" autocomplete="name" required></label></p>
  <p><label>${getLabel('email')} <input name="email" type="email" autocomplete="email" required></label></p>
  <p><label>${getLabel('phone')} <input name="phone" type="tel" autocomplete="tel"></label></p>
  <p><label>${getLabel('company')} <input name="company" autocomplete="organization"></label></p>
  <p><label>${getLabel('message')} <textarea name="message"></textarea></label></p>
  <div hidden><input name="_gotcha" tabindex="-1" autocomplete="off"></div>
  <button type="submit">${getLabel('submit')}</button>
</form>`;
}
