import { settings } from '../../../config/settings.js';
import { queryRows } from '../../core/records/transactions.js';
import { calculateHmacHex } from '../../core/secrets/signatures.js';

/**
 * The sender of a request without a session.
 * @typedef {object} Client
 * @property {string} network An IPv4 address, or an IPv6 /64 network.
 * @property {{ id: string, name: string }} [device] `id` is a random secret of one app install.
 */

const MAX_KNOWN_CLIENT_COUNT = 20;

/** Lists the device's hash, if the client has one, before the network's. */
function listClientHashes({ network, device }) {
  return [device && `device:${device.id}`, `network:${network}`]
    .filter(Boolean)
    .map((text) => calculateHmacHex(settings.encryptionKey, text));
}

/**
 * A sender can invent any device id, so an unknown client is identified by its network.
 * @param {string | null} userId
 * @param {Client} client
 */
export async function identifyClient(userId, client) {
  const hashes = listClientHashes(client);
  const rows = await queryRows(
    {},
    'SELECT client_hash AS hash FROM known_clients WHERE user_id = $userId',
    { userId },
  );
  const knownHash = hashes.find((hash) => rows.some((row) => row.hash === hash));
  return { clientHash: knownHash ?? hashes.at(-1), isKnown: Boolean(knownHash) };
}

export async function saveKnownClient(context, userId, client) {
  await queryRows(
    context,
    `INSERT INTO known_clients (user_id, client_hash) SELECT $userId::uuid, unnest($hashes::text[])
     ON CONFLICT (user_id, client_hash) DO UPDATE SET signed_in_at = now()`,
    { userId, hashes: listClientHashes(client) },
  );
  await queryRows(
    context,
    `DELETE FROM known_clients WHERE user_id = $userId AND client_hash IN (
       SELECT client_hash FROM known_clients WHERE user_id = $userId
       ORDER BY signed_in_at DESC OFFSET ${MAX_KNOWN_CLIENT_COUNT}
     )`,
    { userId },
  );
}

export async function deleteKnownClients(context, userId) {
  await queryRows(context, 'DELETE FROM known_clients WHERE user_id = $userId', { userId });
}

/** The client's details in the audit log. */
export function describeClient({ network, device }) {
  return { device: device?.name, ipAddress: network };
}
