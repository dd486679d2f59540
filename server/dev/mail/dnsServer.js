import { once } from 'node:events';
import dns2 from 'dns2';

const { Packet } = dns2;

const HOST = '127.0.0.1';
// A TXT record consists of strings of at most 255 bytes.
const TXT_STRING_PATTERN = /.{1,255}/g;

const FIELD_BUILDERS = {
  A: (address) => ({ address }),
  CNAME: (domain) => ({ domain }),
  MX: (exchange) => ({ exchange, priority: 10 }),
  TXT: (text) => ({ data: text.match(TXT_STRING_PATTERN) }),
};

function buildAnswers(question, records) {
  const recordType = Object.keys(FIELD_BUILDERS).find((key) => Packet.TYPE[key] === question.type);
  return (records[recordType] ?? []).map((value) =>
    Packet.createResourceFromQuestion(question, { ttl: 0, ...FIELD_BUILDERS[recordType](value) }),
  );
}

function isInDomains(name, domains) {
  return [...domains].some((domain) => `.${name}`.endsWith(`.${domain}`));
}

/** Starts a DNS server on loopback. It answers from published records and never forwards. */
export async function startDnsServer() {
  const recordsByName = new Map();
  const failingDomains = new Set();
  const ignoredDomains = new Set();

  function answerRequest(request, sendResponse) {
    const [question] = request.questions;
    const name = question.name.toLowerCase();
    const response = Packet.createResponseFromRequest(request);

    if (isInDomains(name, ignoredDomains)) {
      return;
    }
    if (isInDomains(name, failingDomains)) {
      response.header.rcode = Packet.RCODE.SERVFAIL;
    } else if (recordsByName.has(name)) {
      response.answers = buildAnswers(question, recordsByName.get(name));
    } else {
      response.header.rcode = Packet.RCODE.NXDOMAIN;
    }
    sendResponse(response);
  }

  // A resolver repeats its query over TCP when the answer, such as a DKIM key, exceeds 512 bytes.
  const tcpServer = dns2.createTCPServer(answerRequest).listen(0, HOST).unref();
  await once(tcpServer, 'listening');
  const { port } = tcpServer.address();
  await dns2.createUDPServer(answerRequest).unref().listen(port, HOST);

  return {
    address: `${HOST}:${port}`,
    /** Replaces the records of `name`, as in `{ TXT: ['v=spf1 -all'] }`. */
    publishRecords: (name, records) => recordsByName.set(name.toLowerCase(), records),
    removeRecords: (name) => recordsByName.delete(name.toLowerCase()),
    /** Answers SERVFAIL for `domain` and its subdomains until `restoreDomain` is called. */
    failDomain: (domain) => failingDomains.add(domain),
    restoreDomain: (domain) => failingDomains.delete(domain),
    /** Leaves queries for `domain` and its subdomains unanswered, so that they time out. */
    ignoreDomain: (domain) => ignoredDomains.add(domain),
  };
}
