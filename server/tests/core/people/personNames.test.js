import { expect, test } from 'vitest';
import {
  getGreetingNames,
  getLeadName,
  splitFullName,
} from '../../../src/services/core/people/personNames.js';

test.each([
  ['Jane Doe', 'Jane', 'Doe'],
  ['Doe, Jane', 'Jane', 'Doe'],
  ['DOE,JANE', 'JANE', 'DOE'],
  ['García López, María', 'María', 'García López'],
  ['María García López', 'María', 'García López'],
  ['Dr. Jane Smith', 'Jane', 'Smith'],
  ['Smith, Dr. Jane', 'Jane', 'Smith'],
  ['Herr Prof. Dr. Karl Berg', 'Karl', 'Berg'],
  ['Dr. Bo van der Lind Jr.', 'Bo', 'van der Lind'],
  ['Smith, John, Jr.', 'John', 'Smith'],
  ['Ana Silva, MBA', 'Ana', 'Silva'],
  ['Ana Silva, RN, PhD', 'Ana', 'Silva'],
  ['Jane Smith (Acme)', 'Jane', 'Smith'],
  ['Jane Smith | Acme, Inc.', 'Jane', 'Smith'],
  ['Jane Smith - Sales', 'Jane', 'Smith'],
  ['Jane Smith-Jones', 'Jane', 'Smith-Jones'],
  ['Anna Herr', 'Anna', 'Herr'],
  ['Grace Mba', 'Grace', 'Mba'],
  ['Drew Miss', 'Drew', 'Miss'],
  ['Dr. Smith', '', 'Smith'],
  ['山田太郎', '', '山田太郎'],
  [' , ', '', ''],
])('splits "%s" into "%s" and "%s"', (fullName, firstName, lastName) => {
  expect(splitFullName(fullName)).toEqual({ firstName, lastName });
});

test.each([
  [{ firstName: 'Rosa', lastName: '', email: 'rosa@visitor.example' }, 'Rosa'],
  [{ firstName: '', lastName: '', email: 'rosa@visitor.example' }, 'rosa@visitor.example'],
  [{ firstName: '', lastName: '', phone: '555 0101' }, '555 0101'],
])('the title of the lead %j is "%s"', (lead, expectedName) => {
  expect(getLeadName(lead)).toBe(expectedName);
});

test.each([
  [{ name: 'Dr. Jane Smith' }, 'Jane'],
  [{ name: 'Doe, Jane' }, 'Jane'],
  [{ name: 'Dr. Smith' }, 'Dr. Smith'],
  [{ name: 'Eve@exist.example', email: 'eve@exist.example' }, ''],
  [{ firstName: '', lastName: '', email: 'eve@exist.example' }, ''],
  [{ firstName: 'eve@exist.example', lastName: '', email: 'eve@exist.example' }, ''],
])('greets %j as "%s"', (person, expectedFirstName) => {
  expect(getGreetingNames(person).firstName).toBe(expectedFirstName);
});
