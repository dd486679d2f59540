import { t } from 'i18next';

/** DNS providers append the domain to the name that is entered. */
export function getRelativeName(dnsRecord, domain) {
  return dnsRecord.name.slice(0, -`.${domain}`.length);
}

export function countFoundRecords({ dnsRecords }) {
  return dnsRecords.filter((dnsRecord) => dnsRecord.isFound).length;
}

/** The message for whoever manages the domain. */
export function buildSetupInstructions({ domain, dnsRecords }) {
  const recordSections = dnsRecords.map(({ purpose, type, name, value }) =>
    t('emailDomain:instructions.record', {
      title: t(`emailDomain:purposes.${purpose}`),
      type,
      name,
      value,
    }),
  );
  return [
    t('emailDomain:instructions.introduction', { domain }),
    ...recordSections,
    t('emailDomain:instructions.closing'),
  ].join('\n\n');
}
