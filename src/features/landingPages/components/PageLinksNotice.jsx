import { useProfile } from '../../../api/sessionHooks';
import { DependentsNotice } from '../../../core/dependents/DependentsNotice';

/** Names what links to the page, also by a former address. */
export function PageLinksNotice({ page: { id, slug, formerSlugs = [] }, ...noticeProps }) {
  const { workspace } = useProfile();
  const slugs = [slug, ...formerSlugs].join('|');
  const linkPattern = new RegExp(`/p/${workspace.slug}/(${slugs})(?![a-z0-9-])`);

  return <DependentsNotice ids={[id]} linkPattern={linkPattern} {...noticeProps} />;
}
