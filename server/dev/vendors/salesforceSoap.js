import { formatId, parseId } from './salesforceRows.js';
import { VALIDATION_MESSAGE } from './salesAccount.js';

export function readElement(xml, name) {
  return xml.match(new RegExp(`<${name}>([^<]*)<`))?.[1];
}

function buildConversionResult(account, xml) {
  const lead = account.leads.find(({ id }) => id === parseId(readElement(xml, 'leadId')));
  if (account.violatesRule(lead)) {
    const error = `<message>${VALIDATION_MESSAGE}</message><statusCode>FIELD_CUSTOM_VALIDATION_EXCEPTION</statusCode>`;
    return `<errors>${error}</errors><success>false</success>`;
  }

  const createsOpportunity = readElement(xml, 'doNotCreateOpportunity') !== 'true';
  const { contactId } = account.convertLead(lead, {
    contactId: parseId(readElement(xml, 'contactId')),
    opportunity: createsOpportunity && { title: lead.company },
  });
  return `<contactId>${formatId('Contact', contactId)}</contactId><success>true</success>`;
}

export function convertLead({ account, body }, response) {
  const result = `<result>${buildConversionResult(account, body)}</result>`;
  response
    .type('text/xml')
    .send(
      '<soapenv:Envelope xmlns:soapenv="http://schemas.xmlsoap.org/soap/envelope/"><soapenv:Body>' +
        `<convertLeadResponse>${result}</convertLeadResponse></soapenv:Body></soapenv:Envelope>`,
    );
}
