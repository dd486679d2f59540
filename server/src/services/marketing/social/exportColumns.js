import { formatEnumValue } from '../../core/text/spreadsheetText.js';

export const SOCIAL_POST_EXPORT_COLUMNS = {
  Text: (post) => post.body,
  Status: (post) => formatEnumValue(post.status),
  Scheduled: (post) => post.scheduledAt,
  Published: (post) => post.publishedAt,
  Link: (post) => post.externalUrl,
  Leads: (post) => post.leadCount,
};
