import { initializeTranslations } from '../../../i18n';
import leadStrings from '../../leads/strings.json';
import { describeSubject } from '../campaignPresentation';
import { listCampaignTabs } from '../campaignTabs';
import { countWaitingRecipients, describeSegment, NEW_SEGMENT } from '../segments';
import strings from '../strings.json';
import { CAMPAIGN_EVENT_TYPES } from '../timelineEvents';

initializeTranslations([
  { name: 'campaigns', strings },
  { name: 'leads', strings: leadStrings },
]);

test.each([
  [{ statuses: [], tags: [] }, 'Leads'],
  [NEW_SEGMENT, 'Leads, unless disqualified'],
  [{ entities: ['contacts'], isCustomer: false }, 'Contacts · 1 filter'],
  [{ statuses: [], tags: ['newsletter'] }, 'Leads · Tag “newsletter”'],
  [{ statuses: ['new', 'qualified'], tags: ['a', 'b'] }, 'New, Qualified leads · Tags “a”, “b”'],
])('describes the segment %j as "%s"', (segment, expectedText) => {
  expect(describeSegment(segment)).toBe(expectedText);
});

test.each([
  ['{{ firstName }}, prices for {{company|your team}}', '[First name], prices for [Company]'],
  ['', 'No subject yet'],
])('describes the subject "%s" as "%s"', (subject, expectedText) => {
  expect(describeSubject(subject)).toBe(expectedText);
});

test.each([
  ['draft', 'all', ['all', 'draft', 'scheduled', 'sent']],
  ['failed', 'all', ['all', 'draft', 'scheduled', 'sent', 'failed']],
  ['sent', 'sending', ['all', 'draft', 'scheduled', 'sending', 'sent']],
])(
  'a %s campaign with the %s tab selected gives the tabs %j',
  (state, selectedKey, expectedKeys) => {
    const tabs = listCampaignTabs([{ state }], selectedKey);

    expect(tabs.map((tab) => tab.key)).toEqual(expectedKeys);
  },
);

test.each(CAMPAIGN_EVENT_TYPES)('the $type timeline event names its campaign', ({ getTitle }) => {
  expect(getTitle({ campaignName: 'Winter update' })).toContain('“Winter update”');
});

test.each([
  [null, 80],
  ['2099-03-29T07:00:00.000Z', 20],
])('a send at %s leaves %i of 120 recipients waiting', (scheduledAt, expectedCount) => {
  const audience = { recipientCount: 120, sendingLimit: { dailyLimit: 100, remainingCount: 40 } };

  expect(countWaitingRecipients(audience, scheduledAt)).toBe(expectedCount);
});
