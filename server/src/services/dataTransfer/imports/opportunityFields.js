import { HEADER_ALIASES, splitWords } from './headerAliases.js';

/** @type {Record<string, import('./importers.js').ImportField>} */
export const OPPORTUNITY_IMPORT_FIELDS = {
  title: {
    aliases: splitWords('title name deal dealname dealtitle opportunity opportunityname'),
    isIdentifying: true,
  },
  amount: { aliases: splitWords('amount value dealamount dealvalue dealsize'), type: 'number' },
  stage: { aliases: splitWords('stage stagename dealstage salesstage') },
  status: { aliases: splitWords('status dealstatus') },
  closeDate: {
    aliases: splitWords('closedate closingdate expectedclose expectedclosedate'),
    type: 'date',
  },
  lostReason: { aliases: splitWords('lostreason closedlostreason lossreason') },
  owner: { aliases: HEADER_ALIASES.owner, permission: 'opportunities.assign' },
  tags: { aliases: HEADER_ALIASES.tags },
  contactName: {
    aliases: splitWords(
      'contact contactname contactperson personname primarycontact associatedcontact customer',
    ),
  },
  email: { aliases: HEADER_ALIASES.email },
  phone: { aliases: HEADER_ALIASES.phone },
  company: { aliases: HEADER_ALIASES.company },
};
