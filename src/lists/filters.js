import { getCalendarDateInTimeZone } from '../utils/dates';
import { hasTag } from '../utils/tags';

// Each function returns a ListFilter: `(value, context) => (record) => boolean`.

/** The value of a member filter that selects unassigned records. */
export const NO_MEMBER = 'none';

/** Returns, by name, a filter for each of `fields` that selects an equal value. */
export function buildEqualityFilters(...fields) {
  return Object.fromEntries(
    fields.map((field) => [field, (value) => (record) => record[field] === value]),
  );
}

/** A record that has not synced can lack `field`, which then counts as false. */
export function buildBooleanFilter(field) {
  return (value) => (record) => Boolean(record[field]) === value;
}

/** The value `false` selects every record. */
export function buildToggleFilter(matchesRecord) {
  return (isEnabled, context) => (record) => !isEnabled || matchesRecord(record, context);
}

/** The value is an array or comma-separated text. */
export function buildAnyOfFilter(field) {
  return (value) => {
    const allowedValues = String(value).split(',');
    return (record) => allowedValues.includes(record[field]);
  };
}

export function buildMemberFilter(field) {
  return (memberId) => (record) => (record[field] ?? NO_MEMBER) === memberId;
}

export function buildTagFilter(field) {
  return (tag) => (record) => hasTag(record[field] ?? [], tag);
}

export const isAtLeast = (value, bound) => value >= bound;
export const isAtMost = (value, bound) => value <= bound;
export const isLessThan = (value, bound) => value < bound;

/** Compares a number or a calendar date with the filter's value. */
export function buildBoundFilter(field, isWithinBound) {
  return (bound) => (record) => isWithinBound(record[field], bound);
}

/** Compares two instants, whose UTC offsets can differ. A null `field` matches no bound. */
export function buildInstantFilter(field, isWithinBound) {
  return (instant) => {
    const bound = Date.parse(instant);
    return (record) => isWithinBound(Date.parse(record[field]), bound);
  };
}

/** Compares an instant's day in `context.timeZone` with a date. A null `field` matches no bound. */
export function buildDayFilter(field, isWithinBound) {
  return (date, context) => (record) =>
    Boolean(record[field]) &&
    isWithinBound(getCalendarDateInTimeZone(record[field], context.timeZone), date);
}
