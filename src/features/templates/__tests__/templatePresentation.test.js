import { initializeTranslations } from '../../../i18n';
import { getTemplateExcerpt } from '../templatePresentation';

initializeTranslations([]);

test.each([
  [
    'Hi {{firstName|there}}, thanks for writing. Your request is #{{ticketNumber}}. We reply soon.',
    'Hi [First name], thanks for writing. Your request is #[Ticket number]…',
  ],
  ['# News\n\n- See **our** [prices](https://example.com/prices)', 'News See our prices'],
  ['', ''],
])('the excerpt of %j is "%s"', (body, expectedExcerpt) => {
  expect(getTemplateExcerpt({ body })).toBe(expectedExcerpt);
});
