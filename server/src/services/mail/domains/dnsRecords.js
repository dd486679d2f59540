export const DKIM_SELECTOR = 'tercet1';

const DMARC_POLICIES = ['none', 'quarantine', 'reject'];

/** Returns the records that the domain's owner must publish, none of them found yet. */
export function buildDnsRecords(domain, { publicKey, ownershipToken }) {
  return [
    {
      purpose: 'signature',
      name: `${DKIM_SELECTOR}._domainkey.${domain}`,
      value: `v=DKIM1; k=rsa; p=${publicKey}`,
    },
    {
      purpose: 'ownership',
      name: `_tercet.${domain}`,
      value: `tercet-verification=${ownershipToken}`,
    },
    { purpose: 'policy', name: `_dmarc.${domain}`, value: 'v=DMARC1; p=none' },
  ].map((record) => ({ type: 'TXT', ...record, isFound: false }));
}

/** Reads one tag of a DKIM or DMARC record, without the whitespace that RFC 6376 allows in it. */
function readTag(recordValue, tagName) {
  const tags = recordValue.replace(/\s/g, '').split(';');
  return tags.find((tag) => tag.startsWith(`${tagName}=`))?.slice(`${tagName}=`.length);
}

/** Any policy counts, so that nobody weakens theirs. Receivers ignore a name with two records. */
function hasDmarcPolicy(publishedValues) {
  const policies = publishedValues.filter((value) => readTag(value, 'v') === 'DMARC1');
  return policies.length === 1 && DMARC_POLICIES.includes(readTag(policies[0], 'p')?.toLowerCase());
}

/** @param {string[]} publishedValues The TXT records at the record's name. */
export function isRecordPublished({ purpose, value: expectedValue }, publishedValues) {
  if (purpose === 'policy') {
    return hasDmarcPolicy(publishedValues);
  }
  if (purpose === 'signature') {
    return publishedValues.some((value) => readTag(value, 'p') === readTag(expectedValue, 'p'));
  }
  return publishedValues.some((value) => value.trim() === expectedValue);
}
