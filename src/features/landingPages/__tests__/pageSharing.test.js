import { getSharingValues } from '../pageSharing';

const CONTENT =
  '# Spring\n\n![Van](https://shop.example/van.jpg)\n\n[Join](#form "button")\n\nSave **15%** [now](#form).';

test("defaults to the page's first paragraph and first image", () => {
  const values = getSharingValues({ content: CONTENT, shareDescription: '', shareImageUrl: null });

  expect(values).toEqual({
    description: 'Save 15% now.',
    imageUrl: 'https://shop.example/van.jpg',
  });
});

test("prefers the page's own description and image", () => {
  const shareImageUrl = 'https://crm.example/own.jpg';

  const values = getSharingValues({ content: CONTENT, shareDescription: 'News', shareImageUrl });

  expect(values).toEqual({ description: 'News', imageUrl: shareImageUrl });
});
