import { settings } from '../../../src/config/settings.js';

export const CUSTOMER_DOMAIN = 'customer.example';

/** support@<slug>.biz.example is forwarded to the support mailbox of the workspace <slug>. */
export const BUSINESS_DOMAIN = 'biz.example';

const NOBODY_ID = 65534;

const INTERNAL_SERVICES = `
cleanup unix n - n - 0 cleanup
qmgr unix n - n 300 1 qmgr
rewrite unix - - n - - trivial-rewrite
bounce unix - - n - 0 bounce
defer unix - - n - 0 bounce
trace unix - - n - 0 bounce
proxymap unix - - n - - proxymap
smtp unix - - n - - smtp
error unix - - n - - error
retry unix - - n - - error
virtual unix - n n - - virtual
anvil unix - - n - 1 anvil
postlog unix-dgram n - n - 1 postlogd
`;

export function buildMasterConfig(port) {
  return `127.0.0.1:${port} inet n - n - - smtpd${INTERNAL_SERVICES}`;
}

/**
 * Mail goes to a maildir or to the server's listener, and any other destination is an error. All
 * addresses user-…@customer.example share the maildir, and no other user exists.
 */
export function buildMainConfig(directory, overrides) {
  const { mailDomain, inboundSmtpPort } = settings;
  const parameters = {
    compatibility_level: '3.6',
    queue_directory: `${directory}/queue`,
    data_directory: `${directory}/data`,
    maillog_file: `${directory}/postfix.log`,
    maillog_file_prefixes: directory,
    myhostname: 'relay.example',
    mydestination: '',
    alias_maps: '',
    inet_interfaces: '127.0.0.1',
    inet_protocols: 'ipv4',
    mynetworks: '127.0.0.1/32',
    smtpd_relay_restrictions: 'permit_mynetworks, reject_unauth_destination',
    smtpd_peername_lookup: 'no',
    smtp_dns_support_level: 'disabled',
    in_flow_delay: '0',
    default_transport: 'error:5.4.4 Host or domain name not found',
    relay_transport: '$default_transport',
    local_transport: '$default_transport',
    transport_maps: `inline:{ ${mailDomain}=smtp:[127.0.0.1]:${inboundSmtpPort} }`,
    virtual_alias_domains: '',
    virtual_alias_maps: `regexp:{ {/^support@(.+)[.]${BUSINESS_DOMAIN}/ support-$$1@${mailDomain}} }`,
    virtual_mailbox_domains: CUSTOMER_DOMAIN,
    virtual_mailbox_base: `${directory}/mailboxes`,
    virtual_mailbox_maps: 'regexp:{ {/^user-/ inbox/} }',
    virtual_uid_maps: `static:${NOBODY_ID}`,
    virtual_gid_maps: `static:${NOBODY_ID}`,
    // A relay does not know the recipients, so an unknown one bounces later.
    smtpd_reject_unlisted_recipient: 'no',
    ...overrides,
  };
  return Object.entries(parameters)
    .map(([name, value]) => `${name} = ${value}\n`)
    .join('');
}
