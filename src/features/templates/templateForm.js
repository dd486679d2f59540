import { yupResolver } from '@hookform/resolvers/yup';
import { t } from 'i18next';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { buildOptionalTextRule, buildRequiredTextRule, getEnumValues } from '../../api/validation';
import { addMergeFieldTest } from '../../core/content/mergeFields';

const TEMPLATE_MERGE_FIELDS = getEnumValues('TemplateMergeField');

const requireKnownFields = (rule) => addMergeFieldTest(rule, TEMPLATE_MERGE_FIELDS);

const templateResolver = yupResolver(
  object({
    name: buildRequiredTextRule('TemplateFields.name').trim(),
    subject: requireKnownFields(buildRequiredTextRule('TemplateFields.subject')).when('kind', {
      is: 'saved_reply',
      then: () => requireKnownFields(buildOptionalTextRule('TemplateFields.subject')),
    }),
    body: requireKnownFields(buildRequiredTextRule('TemplateFields.body')),
  }),
);

/** A new template starts with its kind's suggested wording. */
export function getNewTemplateValues(kind) {
  // Merge fields have the same syntax as i18next's variables.
  const getText = (field) =>
    t(`templates:kindDetails.${kind}.initialValues.${field}`, { skipInterpolation: true });
  return {
    kind,
    name: getText('name'),
    subject: getText('subject'),
    body: getText('body'),
    enabled: true,
  };
}

export function useTemplateForm({ kind, name, subject, body, enabled }) {
  return useForm({
    resolver: templateResolver,
    defaultValues: { kind, name, subject, body, enabled },
  });
}

/** Auto-responses and surveys are sent for tickets, which have no opportunity. */
export function listMergeFields(kind) {
  const isForTickets = kind === 'auto_response' || kind === 'survey';
  return TEMPLATE_MERGE_FIELDS.filter((field) => !isForTickets || field !== 'opportunityTitle');
}
