import { haveSameFilters, normalizeFilters } from '../../../core/lists/filters/listFilters';
import { buildListMatcher, getListComparator, toServerFilters } from '../../../lists/listQuery';
import { LEAD_LIST_DECLARATION } from '../leadListDeclaration';
import { buildLead } from './leadFixtures';

const LEAD = buildLead({
  company: 'Northfield Labs',
  source: 'web_form',
  sourceRef: 'form-1',
  score: 40,
  tags: ['Enterprise'],
  createdAt: '2027-01-10T00:00:00.000Z',
});

test.each([
  [{ q: 'north priya' }, true],
  [{ q: 'south' }, false],
  [{ status: 'new,contacted' }, true],
  [{ status: ['qualified'] }, false],
  [{ source: 'web_form' }, true],
  [{ source: 'email' }, false],
  [{ sourceRef: 'form-1' }, true],
  [{ sourceRef: 'form-2' }, false],
  [{ ownerId: 'none' }, true],
  [{ ownerId: 'member-1' }, false],
  [{ minScore: 40 }, true],
  [{ minScore: 41 }, false],
  [{ tag: 'enterprise' }, true],
  [{ tag: 'enter' }, false],
  [{ createdFrom: '2027-01-10T01:00:00+01:00' }, true],
  [{ createdFrom: '2027-01-10T00:00:01Z' }, false],
  [{ createdBefore: '2027-01-10T00:00:01Z' }, true],
  [{ createdBefore: '2027-01-10T00:00:00Z' }, false],
])('filters %j match the lead: %s', (filters, expected) => {
  expect(buildListMatcher('leads', normalizeFilters(LEAD_LIST_DECLARATION, filters))(LEAD)).toBe(
    expected,
  );
});

test('drops empty and unknown filters', () => {
  expect(
    normalizeFilters(LEAD_LIST_DECLARATION, {
      q: '',
      status: [],
      tag: undefined,
      stageId: 'stage-1',
    }),
  ).toEqual({
    sort: 'score',
  });
});

test('sends list filters as comma-separated text', () => {
  expect(toServerFilters('leads', { status: ['new', 'contacted'] })).toEqual({
    status: 'new,contacted',
  });
});

test('ignores the sort and the order of values when comparing conditions', () => {
  const firstFilters = { status: ['new', 'contacted'], sort: 'newest' };

  expect(haveSameFilters('leads', firstFilters, { status: ['contacted', 'new'] })).toBe(true);
});

test('sorts an unscored lead before the highest score', () => {
  const leads = [10, null, 90].map((score) => ({ id: String(score), score }));

  expect(
    leads.sort(getListComparator('leads', { sort: 'score' })).map((lead) => lead.score),
  ).toEqual([null, 90, 10]);
});
