import { buildEnumField, buildMemberField } from './commonFields.js';
import { HEADER_ALIASES } from './headerAliases.js';
import { PERSON_FIELDS } from './personFields.js';

// Our statuses, and the default ones of HubSpot, Salesforce and Meta.
const PATTERN_BY_STATUS = {
  new: /^(?:new|open|(?:open )?not ?contacted|created|complete|intake)$/,
  contacted:
    /^(?:(?:working )?contacted|working|in ?progress|attempted.*|connected|nurturing|bad timing)$/,
  qualified: /^(?:(?:sales |marketing )?qualified(?: lead)?|open deal)$/,
  converted: /^(?:closed )?converted$/,
  disqualified: /^(?:(?:dis|un|not ?)qualified|closed not converted|(?:lost|junk)(?: lead)?)$/,
};

const PATTERN_BY_SOURCE = {
  social: /social|facebook|instagram|linkedin|twitter|tiktok|\bmeta\b/,
  landing_page: /landing/,
  web_form: /\b(?:web|website|webform|forms?)\b/,
  email: /\be ?mail\b|newsletter/,
  manual: /manual|by hand/,
  import: /import/,
};

/** @type {Record<string, import('./importers.js').ImportField>} */
export const LEAD_IMPORT_FIELDS = {
  fullName: { aliases: HEADER_ALIASES.fullName, isIdentifying: true },
  ...PERSON_FIELDS,
  status: buildEnumField('status leadstatus', PATTERN_BY_STATUS, 'UNKNOWN_STATUS'),
  disqualifyReason: { aliases: ['disqualifyreason', 'disqualifiedreason', 'unqualifiedreason'] },
  source: buildEnumField(
    'source leadsource originalsource originaltrafficsource sourcechannel',
    PATTERN_BY_SOURCE,
    'UNKNOWN_SOURCE',
  ),
  owner: { ...buildMemberField('leads.edit'), permission: 'leads.assign' },
};
