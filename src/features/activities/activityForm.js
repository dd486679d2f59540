import { yupResolver } from '@hookform/resolvers/yup';
import { lazy, object } from 'yup';
import { buildOptionalTextRule, buildRequiredTextRule } from '../../api/validation';

const REQUIRED_BODY_SCHEMA = object({ body: buildRequiredTextRule('ActivityFields.body') });
const OPTIONAL_BODY_SCHEMA = object({ body: buildOptionalTextRule('ActivityFields.body') });

export const LOGGABLE_KINDS = ['note', 'call'];

export const activityResolver = yupResolver(
  lazy(({ kind, attachments }) =>
    kind === 'note' && attachments.length === 0 ? REQUIRED_BODY_SCHEMA : OPTIONAL_BODY_SCHEMA,
  ),
);
