import { yupResolver } from '@hookform/resolvers/yup';
import { t } from 'i18next';
import { object, string } from 'yup';
import { buildRequiredTextRule } from '../../api/validation';
import { compareByLabel } from '../../utils/comparators';
import { getNetworkName } from './socialPresentation';

const EDITABLE_STATUSES = ['draft', 'scheduled', 'failed'];

export const NEW_POST_LOCAL_VALUES = { status: 'draft', leadCount: 0 };

export const postResolver = yupResolver(
  object({
    connectionId: string().required(() => t('social:editor.pageRequired')),
    body: buildRequiredTextRule('SocialPostFields.body'),
  }),
);

export function isPostEditable({ status }) {
  return EDITABLE_STATUSES.includes(status);
}

export function getPostFormValues(post, pageOptions) {
  const onlyPageId = pageOptions.length === 1 ? pageOptions[0].value : null;
  return {
    connectionId: post?.connectionId ?? onlyPageId,
    body: post?.body ?? '',
    imageUrl: post?.imageUrl ?? null,
    landingPageId: post?.landingPageId ?? null,
    scheduledAt: post?.status === 'scheduled' ? post.scheduledAt : null,
  };
}

/** `scheduledAt` belongs to the publication request, not to the record's editable fields. */
export function toPostValues({ connectionId, body, imageUrl, landingPageId }) {
  return { connectionId, body, imageUrl, landingPageId };
}

/** Lists the connected pages, and the page of `post` whatever its status. */
export function listPageOptions(connections, post) {
  return connections
    .filter(({ id, status }) => status === 'connected' || id === post?.connectionId)
    .map(({ id, pageName, provider }) => ({
      value: id,
      label: `${pageName} · ${getNetworkName(provider)}`,
    }))
    .sort(compareByLabel);
}

/** Lists "No link", the published landing pages, and the one that `post` links. */
export function listLandingPageOptions(landingPages, post) {
  const options = landingPages
    .filter(({ id, published }) => published || id === post?.landingPageId)
    .map(({ id, title, url }) => ({
      value: id,
      label: title,
      description: url ?? t('social:editor.unpublishedPage'),
    }))
    .sort(compareByLabel);

  return [{ value: null, label: t('social:editor.noLink') }, ...options];
}
