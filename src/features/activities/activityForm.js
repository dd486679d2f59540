import { yupResolver } from '@hookform/resolvers/yup';
import { lazy, object } from 'yup';
import { buildOptionalTextRule, buildRequiredTextRule } from '../../api/validation';

const SCHEMA_BY_KIND = {
  note: object({ body: buildRequiredTextRule('ActivityFields.body') }),
  call: object({ body: buildOptionalTextRule('ActivityFields.body') }),
};

export const LOGGABLE_KINDS = Object.keys(SCHEMA_BY_KIND);

export const activityResolver = yupResolver(lazy(({ kind }) => SCHEMA_BY_KIND[kind]));
