import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createSecureContext } from 'node:tls';
import { logger } from '../../../config/logger.js';
import { settings } from '../../../config/settings.js';

async function readPemFile(variableName, filePath, parsePem) {
  try {
    const pem = await readFile(filePath, 'utf8');
    return [pem, parsePem(pem)];
  } catch (error) {
    throw new Error(`${variableName} must name a readable, unencrypted PEM file (${error.code})`);
  }
}

/** Returns `{ cert, key }` as PEM text; throws unless TLS can use the pair. */
export async function readTlsCredentials() {
  const [cert, certificate] = await readPemFile(
    'INBOUND_SMTP_CERT_FILE',
    settings.inboundSmtpCertFile,
    (pem) => new X509Certificate(pem),
  );
  const [key, privateKey] = await readPemFile(
    'INBOUND_SMTP_KEY_FILE',
    settings.inboundSmtpKeyFile,
    createPrivateKey,
  );

  if (!certificate.checkPrivateKey(privateKey)) {
    throw new Error('INBOUND_SMTP_KEY_FILE does not hold the key of INBOUND_SMTP_CERT_FILE');
  }
  try {
    createSecureContext({ cert, key });
  } catch (error) {
    throw new Error(`INBOUND_SMTP_CERT_FILE cannot be used for TLS: ${error.message}`);
  }
  return { cert, key };
}

/** A renewal writes two files in turn, so an unusable pair only keeps the previous one in use. */
export async function reloadTlsCredentials(smtpServer) {
  try {
    smtpServer.updateSecureContext(await readTlsCredentials());
  } catch (error) {
    logger.warn({ err: error }, 'Cannot reload the SMTP certificate; keeping the previous one');
  }
}
