import { parseBoolean } from '../../core/text/booleanText.js';
import { suggestByPattern } from '../importRows/valueSuggestions.js';
import {
  buildCreatedAtField,
  buildEnumField,
  buildIdField,
  buildMemberField,
  buildSourceIdField,
} from './commonFields.js';
import { HEADER_ALIASES, splitWords } from './headerAliases.js';
import { EMAIL_FIELD } from './personFields.js';

export const MAX_BODY_LENGTH = 100_000;

const PATTERN_BY_KIND = {
  note: /^(?:note|comment)s?$/,
  call: /\b(?:call|phone)/,
  task: /task|to ?do|deadline|follow ?up|reminder/,
};

const PATTERN_BY_COMPLETION = {
  pending: /^not |open|to ?do|undone|progress|waiting|deferred|pending|planned|scheduled|overdue/,
  done: /^(?:done|complete|closed|finished)/,
};

const PATTERN_BY_PARENT_TYPE = {
  lead: /^lead/,
  contact: /^(?:contact|person)/,
  company: /^(?:compan|account|organi[sz]ation)/,
  opportunity: /^(?:opportunit|deal)/,
};

function suggestCompletion(text) {
  const isDone = parseBoolean(text);
  if (isDone === undefined) {
    return suggestByPattern(text, PATTERN_BY_COMPLETION);
  }
  return isDone ? 'done' : 'pending';
}

/** The fields that name the record that an activity belongs to. */
export const PARENT_FIELDS = {
  email: { ...EMAIL_FIELD, aliases: [...HEADER_ALIASES.email, 'recordemail'] },
  contactName: { aliases: [...HEADER_ALIASES.contactName, 'person', 'lead', 'name'] },
  company: { aliases: HEADER_ALIASES.company },
  opportunityTitle: {
    aliases: splitWords('deal dealname dealtitle opportunity opportunityname associateddeal'),
  },
  contactSourceId: buildIdField([...HEADER_ALIASES.contactId, 'leadid', 'whoid']),
  companySourceId: buildIdField(
    splitWords('companyid accountid organizationid associatedcompanyids'),
  ),
  opportunitySourceId: buildIdField(splitWords('dealid opportunityid associateddealids')),
  parentName: { aliases: splitWords('record relatedto') },
  parentSourceId: buildIdField(splitWords('parentid whatid relatedtoid')),
  parentType: buildEnumField('recordtype parenttype relatedtotype', PATTERN_BY_PARENT_TYPE),
};

/** @type {Record<string, import('./importers.js').ImportField>} */
export const ACTIVITY_IMPORT_FIELDS = {
  subject: { aliases: splitWords('subject title task tasktitle calltitle'), isIdentifying: true },
  body: {
    aliases: splitWords(
      'text body note notes notebody content comment comments description callnotes tasknotes',
    ),
    maxLength: MAX_BODY_LENGTH,
    isIdentifying: true,
  },
  kind: {
    ...buildEnumField('type kind activitytype tasksubtype', PATTERN_BY_KIND),
    isIdentifying: true,
  },
  at: buildCreatedAtField('date activitydate calldate'),
  dueAt: { aliases: splitWords('due duedate dueat deadline'), type: 'date', hasTime: true },
  dueTime: { aliases: ['duetime'] },
  completion: {
    ...buildEnumField('done completed status taskstatus', PATTERN_BY_COMPLETION, 'UNKNOWN_STATUS'),
    suggestValue: suggestCompletion,
  },
  assignee: buildMemberField('workspace.read', [
    ...HEADER_ALIASES.owner,
    ...splitWords('assignee assigned assignedtouser activityassignedto'),
  ]),
  author: {
    ...buildMemberField('workspace.read', splitWords('author createdby creator user')),
    warningCode: undefined,
  },
  ...PARENT_FIELDS,
  sourceId: buildSourceIdField('activityid noteid taskid callid'),
};
