import {
  findCommandSubject,
  findFieldType,
  findReferencedEntity,
  listReferencesTo,
} from '../entityDeclarations';

test('lists the direct and the polymorphic references to an entity', () => {
  expect(listReferencesTo('contacts')).toEqual(
    expect.arrayContaining([
      { entity: 'tickets', field: 'contactId', onDelete: 'restrict' },
      { entity: 'activities', field: 'parentId', onDelete: 'cascade' },
    ]),
  );
});

test('lists no reference to an entity of a newer server', () => {
  expect(listReferencesTo('undeclared')).toEqual([]);
});

test.each([
  ['opportunities', 'stageId', 'stages'],
  ['stages', 'destinationStageId', 'stages'],
  ['routing-rules', 'targetMemberIds', 'members'],
  ['social-connections', 'pageId', undefined],
])('%s.%s refers to %s', (entity, field, expectedEntity) => {
  expect(findReferencedEntity(entity, field)).toBe(expectedEntity);
});

test.each([
  ['lead-conversions', 'leads'],
  ['contact-merges', 'contacts'],
  ['stages', undefined],
])('the command subject of %s is %s', (entity, expectedEntity) => {
  expect(findCommandSubject(entity)).toBe(expectedEntity);
});

test.each([
  ['opportunities', 'amount', 'Amount'],
  ['lead-conversions', 'closeDate', 'CalendarDate'],
  ['activities', 'dueAt', 'OptionalInstant'],
  ['undeclared', 'amount', undefined],
])('the type of %s.%s is %s', (entity, field, expectedType) => {
  expect(findFieldType(entity, field)).toBe(expectedType);
});
