import { yupResolver } from '@hookform/resolvers/yup';
import { t } from 'i18next';
import { object } from 'yup';
import { buildOptionalTextRule, buildRequiredTextRule, tagsRule } from '../../api/validation';
import { customFieldsRule } from '../customFields/customFieldValues';

// A domain, also inside a web or email address. The server validates it further.
const DOMAIN_PATTERN =
  /^(?:https?:\/\/|\S+@)?(?:www\.)?((?:[^\s./:?#@]+\.)+[^\s./:?#@]{2,})(?:[/:?#]\S*)?$/i;

function extractDomain(text) {
  return text.match(DOMAIN_PATTERN)?.[1].toLowerCase() ?? text;
}

function checkDomain(domain, { options, createError }) {
  if (!domain) {
    return true;
  }
  if (!DOMAIN_PATTERN.test(domain)) {
    return createError({ message: () => t('errors:INVALID_COMPANY_DOMAIN') });
  }

  const { companies, companyId } = options.context;
  const duplicate = companies.find(
    (company) => company.domain === domain && company.id !== companyId,
  );
  return (
    !duplicate ||
    createError({ message: () => t('companies:editor.duplicateDomain', { name: duplicate.name }) })
  );
}

/** The form's `context` has the cached `companies`, and the edited `companyId`. */
export const companyResolver = yupResolver(
  object({
    name: buildRequiredTextRule('CompanyFields.name').trim(),
    domain: buildOptionalTextRule('CompanyFields.domain')
      .trim()
      .transform(extractDomain)
      .test(checkDomain),
    phone: buildOptionalTextRule('CompanyFields.phone').trim(),
    address: buildOptionalTextRule('CompanyFields.address').trim(),
    tags: tagsRule,
    customFields: customFieldsRule,
  }),
);

/** @param {Partial<import('../../api/schema').components['schemas']['Company']>} company */
export function getCompanyFormValues(company) {
  return {
    name: company.name ?? '',
    domain: company.domain ?? '',
    phone: company.phone ?? '',
    address: company.address ?? '',
    ownerId: company.ownerId ?? null,
    tags: company.tags ?? [],
    customFields: company.customFields ?? {},
  };
}
