import { createPrivateKey, generateKeyPair, randomBytes } from 'node:crypto';
import { promisify } from 'node:util';
import { Op } from 'sequelize';
import { settings } from '../../../config/settings.js';
import { ConflictError, ValidationError } from '../../../errors.js';
import { SendingDomain } from '../../../models/SendingDomain.js';
import {
  deleteRecords,
  findRecord,
  insertRecord,
  saveRecordChanges,
} from '../../core/records/recordStore.js';
import { runInTransaction } from '../../core/records/transactions.js';
import { decryptJson, encryptJson } from '../../core/secrets/encryption.js';
import { buildDnsRecords, DKIM_SELECTOR } from './dnsRecords.js';

const OWNERSHIP_TOKEN_BYTE_COUNT = 16;

const KEY_PAIR_OPTIONS = {
  modulusLength: 2048,
  publicKeyEncoding: { type: 'spki', format: 'der' },
  privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
};

/** Only a verified domain is held, so that a stranger's claim cannot lock its owner out. */
export async function assertDomainAvailable({ workspaceId, transaction }, domain) {
  const holderCount = await SendingDomain.count({
    where: { domain, status: 'verified', workspaceId: { [Op.ne]: workspaceId } },
    transaction,
  });
  if (holderCount > 0 || domain === settings.mailDomain) {
    const message = `domain "${domain}" belongs to another workspace or to this server`;
    throw new ConflictError('DOMAIN_TAKEN', message, [{ field: 'domain', message }]);
  }
}

function normalizeSupportAddress(domain, supportAddress) {
  const address = supportAddress.trim().toLowerCase();
  if (!address.endsWith(`@${domain}`)) {
    throw new ValidationError(
      'ADDRESS_NOT_ON_DOMAIN',
      'supportAddress',
      `supportAddress must end with "@${domain}", received "${address}"`,
    );
  }
  return address;
}

async function generateDomainSecrets(context, domain) {
  const { publicKey, privateKey } = await promisify(generateKeyPair)('rsa', KEY_PAIR_OPTIONS);
  return {
    encryptedPrivateKey: encryptJson(context, privateKey),
    dnsRecords: buildDnsRecords(domain, {
      publicKey: publicKey.toString('base64'),
      ownershipToken: randomBytes(OWNERSHIP_TOKEN_BYTE_COUNT).toString('hex'),
    }),
  };
}

export function updateSendingDomain(context, sendingDomain, changes) {
  const { domain, supportAddress } = { ...sendingDomain, ...changes };
  return saveRecordChanges(context, SendingDomain, sendingDomain, {
    supportAddress: normalizeSupportAddress(domain, supportAddress),
  });
}

/** A workspace has one domain. Adding the same one again keeps its key and its records. */
export async function createSendingDomain(requestContext, input) {
  const domain = input.domain.toLowerCase();
  const supportAddress = normalizeSupportAddress(
    domain,
    input.supportAddress ?? `support@${domain}`,
  );
  const secrets = await generateDomainSecrets(requestContext, domain);

  return runInTransaction(requestContext, async (context) => {
    await assertDomainAvailable(context, domain);

    const storedDomain = await findRecord(context, SendingDomain, {}, { lock: true });
    if (!storedDomain) {
      return insertRecord(context, SendingDomain, { domain, supportAddress, ...secrets });
    }
    if (storedDomain.domain !== domain) {
      throw new ConflictError(
        'SENDING_DOMAIN_EXISTS',
        `The workspace already has the domain "${storedDomain.domain}"; delete it first`,
      );
    }
    return updateSendingDomain(context, storedDomain, { supportAddress });
  });
}

export async function deleteSendingDomain(context, { id }) {
  await deleteRecords(context, SendingDomain, { id });
}

export function findUsableDomain(context) {
  return findRecord(context, SendingDomain, { status: 'verified', isRefusedByRelay: false });
}

/** The key is parsed here, so that a campaign does not parse it for each message. */
export function getSigningKey(context, { domain, encryptedPrivateKey }) {
  return {
    domainName: domain,
    keySelector: DKIM_SELECTOR,
    privateKey: createPrivateKey(decryptJson(context, encryptedPrivateKey)),
  };
}
