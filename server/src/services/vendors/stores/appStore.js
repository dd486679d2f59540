import { X509Certificate } from 'node:crypto';
import { AsnConvert } from '@peculiar/asn1-schema';
import { Certificate } from '@peculiar/asn1-x509';
import jwt from 'jsonwebtoken';
import { ValidationError } from '../../../errors.js';

// Apple's root also certifies the keys of developers. Only the App Store's chain has these.
const RECEIPT_SIGNING_EXTENSION_ID = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_EXTENSION_ID = '1.2.840.113635.100.6.2.1';

function hasExtension(certificate, extensionId) {
  const { extensions = [] } = AsnConvert.parse(certificate.raw, Certificate).tbsCertificate;
  return extensions.some(({ extnID }) => extnID === extensionId);
}

function isIssuedBy(certificate, issuer) {
  return issuer.ca && certificate.issuer === issuer.subject && certificate.verify(issuer.publicKey);
}

function isValidAt({ validFrom, validTo }, time) {
  return Date.parse(validFrom) <= time && time <= Date.parse(validTo);
}

/** Returns the payload of a JWS whose `x5c` chain leads to `rootCertificate`. */
function verifyJws(jws, rootCertificate) {
  const { header, payload } = jwt.decode(jws, { complete: true, json: true });
  const [leaf, intermediate] = header.x5c
    .slice(0, 2)
    .map((text) => new X509Certificate(Buffer.from(text, 'base64')));

  const isTrusted =
    isIssuedBy(intermediate, rootCertificate) &&
    isIssuedBy(leaf, intermediate) &&
    hasExtension(intermediate, INTERMEDIATE_EXTENSION_ID) &&
    hasExtension(leaf, RECEIPT_SIGNING_EXTENSION_ID) &&
    [leaf, intermediate, rootCertificate].every((entry) => isValidAt(entry, payload.signedDate));
  if (!isTrusted) {
    throw new Error("x5c is not the App Store's certificate chain");
  }
  return jwt.verify(jws, leaf.publicKey, { algorithms: ['ES256'] });
}

/** @param {object} transaction A JWSTransactionDecodedPayload. */
function toPurchase(transaction) {
  const { originalTransactionId, productId, appAccountToken, revocationDate } = transaction;
  return {
    purchaseId: originalTransactionId,
    productId,
    workspaceId: appAccountToken,
    expiresAt: new Date(Math.min(transaction.expiresDate, revocationDate ?? Infinity)),
    canRenew: !revocationDate,
    purchasedAt: new Date(transaction.purchaseDate),
    reportedAt: new Date(transaction.signedDate),
  };
}

/**
 * Verifies without a request to Apple. It accepts the Sandbox environment, in which App Review buys.
 * @param {{ appId: string, rootCertificate: X509Certificate }} options
 * @returns {import('../../accounts/plan/purchases.js').Store}
 */
export function createAppStore({ appId, rootCertificate }) {
  function readSignedData(jws) {
    try {
      return verifyJws(jws, rootCertificate);
    } catch (error) {
      const message = `signedData must be a JWS of the App Store: ${error.message}`;
      throw new ValidationError('PURCHASE_INVALID', 'signedData', message);
    }
  }

  function verifyReceipt({ signedData }) {
    const transaction = readSignedData(signedData);
    // Each family member's copy has its own originalTransactionId, and would serve a workspace.
    if (transaction.bundleId !== appId || transaction.inAppOwnershipType !== 'PURCHASED') {
      const message = `signedData must have bundleId "${appId}" and inAppOwnershipType "PURCHASED"`;
      throw new ValidationError('PURCHASE_INVALID', 'signedData', message);
    }
    return toPurchase(transaction);
  }

  /** Returns null for a notification without a transaction, such as a test. */
  function verifyNotification(signedPayload) {
    const signedData = readSignedData(signedPayload).data?.signedTransactionInfo;
    return signedData ? verifyReceipt({ signedData }) : null;
  }

  return { verifyReceipt, verifyNotification };
}
