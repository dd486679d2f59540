import { range } from 'es-toolkit';

export const FULL_BUSINESS_SIZE = { personCount: 20_000, companyCount: 3000, dealCount: 5000 };

/** Each kind of record fills more than one batch, and more than two of a vendor's pages. */
export const MULTI_BATCH_BUSINESS_SIZE = { personCount: 2200, companyCount: 1100, dealCount: 1100 };

const FIRST_NAMES = ['Ana', 'Bo', 'Zoë', 'José', 'Priya', 'Łukasz', 'Mei', 'Tom', 'Amara', '太郎'];
const LAST_NAMES = ['Silva', 'van der Lind', 'Müller', 'Núñez', 'Raman', 'O’Neil', 'Tan', '山田'];
const COMPANY_NAMES = ['Northwind', 'Harbor Tools', 'Muñoz, Hijos y Cía', '"Fjord" Cycles'];
const JOB_TITLES = ['Buyer', 'Director', 'Head of Operations', null];
const LEAD_SOURCES = ['web_form', 'email', 'social', 'landing_page', 'manual', 'import'];
const LEAD_STATUSES = ['new', 'contacted', 'qualified'];
const DEAL_TITLES = ['Service plan', 'Racking', 'Cold room', 'Café counters'];
const STAGE_NAMES = ['Discovery', 'Demo', 'Proposal', 'Negotiation'];
const DEAL_STATUSES = ['open', 'open', 'won', 'lost'];

const LEHMER_MULTIPLIER = 48_271;
const LEHMER_MODULUS = 2 ** 31 - 1;

const FIRST_INSTANT_MS = Date.UTC(2024, 0, 1);
const PERIOD_SECONDS = 2 * 365 * 86_400;

/** Returns a function that gives the same sequence of integers below `limit` for each `seed`. */
function createRandomSource(seed) {
  let state = seed;
  return function drawInteger(limit) {
    state = (state * LEHMER_MULTIPLIER) % LEHMER_MODULUS;
    return state % limit;
  };
}

function drawElement(drawInteger, elements) {
  return elements[drawInteger(elements.length)];
}

function drawInstant(drawInteger) {
  return new Date(FIRST_INSTANT_MS + drawInteger(PERIOD_SECONDS) * 1000).toISOString();
}

function generateCompany(drawInteger, index) {
  return {
    sourceId: String(index + 1),
    name: `${drawElement(drawInteger, COMPANY_NAMES)} ${index + 1}`,
    domain: `company-${index + 1}.example`,
    createdAt: drawInstant(drawInteger),
  };
}

/** One person in ten has no email, and one in eight of the others has opted out. */
function generatePerson(drawInteger, index, companies) {
  const company = drawElement(drawInteger, companies);
  const email = drawInteger(10) === 0 ? null : `person${index + 1}@${company.domain}`;
  return {
    sourceId: String(index + 1),
    firstName: drawElement(drawInteger, FIRST_NAMES),
    lastName: drawElement(drawInteger, LAST_NAMES),
    email,
    phone: `+1415${2_000_000 + index}`,
    jobTitle: drawElement(drawInteger, JOB_TITLES),
    company,
    source: drawElement(drawInteger, LEAD_SOURCES),
    status: drawElement(drawInteger, LEAD_STATUSES),
    hasOptedOut: email !== null && drawInteger(8) === 0,
    createdAt: drawInstant(drawInteger),
  };
}

function generateDeal(drawInteger, contacts) {
  return {
    title: drawElement(drawInteger, DEAL_TITLES),
    amount: (drawInteger(5_000_000) / 100).toFixed(2),
    stageName: drawElement(drawInteger, STAGE_NAMES),
    status: drawElement(drawInteger, DEAL_STATUSES),
    closeDate: drawInstant(drawInteger).slice(0, 'YYYY-MM-DD'.length),
    contact: drawElement(drawInteger, contacts),
    createdAt: drawInstant(drawInteger),
  };
}

/**
 * Generates the same business for each `seed`. The first half of its people are contacts and the
 * rest are leads. Every tenth deal repeats the previous one in all but its `sourceId`.
 */
export function generateBusiness({ personCount, companyCount, dealCount }, seed = 1) {
  const drawInteger = createRandomSource(seed);
  const companies = range(companyCount).map((index) => generateCompany(drawInteger, index));
  const people = range(personCount).map((index) => generatePerson(drawInteger, index, companies));
  const contacts = people.slice(0, Math.ceil(personCount / 2));

  const deals = [];
  for (const index of range(dealCount)) {
    const deal = index % 10 === 9 ? deals.at(-1) : generateDeal(drawInteger, contacts);
    deals.push({ ...deal, sourceId: String(index + 1) });
  }
  return { companies, contacts, leads: people.slice(contacts.length), deals };
}
