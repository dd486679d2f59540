import {
  SHARE_DESCRIPTION_CASES,
  SHARE_IMAGE_CASES,
} from '../../../../server/tests/fixtures/contentCases';
import { getSharingValues } from '../pageSharing';

const CONTENT =
  '# Spring\n\n![Van](https://shop.example/van.jpg)\n\n[Join](#form "button")\n\nSave **15%** [now](#form).';

const getDefaultValues = (content) =>
  getSharingValues({ content, shareDescription: '', shareImageUrl: null });

test.each(SHARE_DESCRIPTION_CASES)('the default description of %j is %j', (content, expected) => {
  expect(getDefaultValues(content).description).toBe(expected);
});

test.each(SHARE_IMAGE_CASES)('the default image of %j is %s', (content, expected) => {
  expect(getDefaultValues(content).imageUrl).toBe(expected);
});

test("prefers the page's own description and image", () => {
  const shareImageUrl = 'https://crm.example/own.jpg';

  const values = getSharingValues({ content: CONTENT, shareDescription: 'News', shareImageUrl });

  expect(values).toEqual({ description: 'News', imageUrl: shareImageUrl });
});
