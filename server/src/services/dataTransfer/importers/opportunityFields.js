import { getStageLabel, listStages } from '../../sales/opportunities/stages.js';
import { suggestByPattern, suggestStage } from '../importRows/valueSuggestions.js';
import { CURRENCY_FIELD } from './amountFields.js';
import {
  buildCreatedAtField,
  buildEnumField,
  buildIdField,
  buildMemberField,
  buildSourceIdField,
  NOTE_FIELD,
  TAGS_FIELD,
} from './commonFields.js';
import { HEADER_ALIASES, splitWords } from './headerAliases.js';
import { EMAIL_FIELD, PHONE_FIELD } from './personFields.js';

// HubSpot and Salesforce have no status; their stages are "Closed Won" and "Closed Lost".
const PATTERN_BY_CLOSED_STATUS = {
  won: /^(?:\d+ |deal )?(?:closed ?)?won\b/,
  lost: /^(?:\d+ |deal )?(?:closed ?)?lost\b/,
};

export const CLOSED_STATUSES = Object.keys(PATTERN_BY_CLOSED_STATUS);

const STAGE_FIELD = {
  aliases: splitWords('stage stagename dealstage salesstage'),
  async listOptions(context) {
    const stages = await listStages(context);
    return [
      ...stages.map((stage) => ({
        value: stage.id,
        label: getStageLabel(stages, stage),
        name: stage.name,
      })),
      ...CLOSED_STATUSES.map((value) => ({ value })),
    ];
  },
  suggestValue(text, options) {
    const stages = options
      .filter(({ name }) => name)
      .map(({ value, name }) => ({ value, label: name }));
    return suggestByPattern(text, PATTERN_BY_CLOSED_STATUS) ?? suggestStage(text, stages);
  },
  warningCode: 'UNKNOWN_STAGE',
};

/** @type {Record<string, import('./importers.js').ImportField>} */
export const OPPORTUNITY_IMPORT_FIELDS = {
  title: {
    aliases: splitWords('title name deal dealname dealtitle opportunity opportunityname'),
    fallbackAliases: ['product'],
    isIdentifying: true,
  },
  amount: {
    aliases: splitWords('amount value dealamount dealvalue dealsize closevalue'),
    type: 'number',
  },
  currency: CURRENCY_FIELD,
  pipeline: { aliases: splitWords('pipeline pipelinename dealpipeline') },
  stage: STAGE_FIELD,
  status: buildEnumField(
    'status dealstatus',
    { open: /^(?:open|active|in progress)$/, ...PATTERN_BY_CLOSED_STATUS },
    'UNKNOWN_STATUS',
  ),
  closeDate: {
    aliases: splitWords('closedate closingdate expectedclose expectedclosedate estimatedclosedate'),
    type: 'date',
  },
  closedDate: {
    aliases: splitWords(
      'wontime wondate datewon losttime lostdate closedon closeddate dateclosed actualclosedate',
    ),
    fallbackAliases: ['dealdealclosedon'],
    type: 'date',
    isRepeatable: true,
  },
  lostReason: { aliases: splitWords('lostreason closedlostreason lossreason') },
  owner: { ...buildMemberField('opportunities.edit'), permission: 'opportunities.assign' },
  tags: TAGS_FIELD,
  contactName: { aliases: HEADER_ALIASES.contactName },
  email: EMAIL_FIELD,
  phone: PHONE_FIELD,
  company: { aliases: [...HEADER_ALIASES.company, 'account'] },
  contactSourceId: buildIdField(HEADER_ALIASES.contactId),
  note: NOTE_FIELD,
  createdAt: buildCreatedAtField('dealcreated'),
  sourceId: buildSourceIdField('dealid opportunityid'),
};
