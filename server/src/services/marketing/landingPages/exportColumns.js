export const LANDING_PAGE_EXPORT_COLUMNS = {
  Title: (page) => page.title,
  'Page address': (page) => page.slug,
  Published: (page) => page.published,
  Views: (page) => page.views,
  Submissions: (page) => page.submissions,
  Content: (page) => page.content,
  Created: (page) => page.createdAt,
};
