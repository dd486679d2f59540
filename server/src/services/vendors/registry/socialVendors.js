import { linkedinVendor } from '../linkedin/vendor.js';
import { metaVendor } from '../meta/vendor.js';

/**
 * What a social network's client adds to a Vendor (vendorApi.js).
 * @typedef {object} SocialVendor
 * @property {(callApi: Function) => Promise<{ id: string, name: string, credentials?: object }[]>} listPages
 *   A page without its own credentials uses the user's.
 * @property {(callApi: Function, pageId: string, options: object) => Promise<{ ownerId: string }[]>} subscribeToLeads
 *   `options` has `webhookUrl` and the page's `existingSubscriptions`. Returns all subscriptions.
 * @property {(callApi: Function, subscription: object) => Promise<void>} cancelSubscription
 * @property {(callApi: Function, externalId: string) => Promise<{ name: string, value: string }[]>} readLeadFields
 * @property {(callApi: Function, pageId: string, content: Buffer) => Promise<string>} [uploadImage]
 *   Returns the image's id. A network without it downloads the image from its URL.
 * @property {(callApi: Function, pageId: string, post: { body: string, link?: string, image?: string }) => Promise<string>} publishPost
 *   `image` is that id or URL. Returns the post's URL.
 * @property {(vendorSettings: object, query: object) => string | object | null} answerChallenge
 *   Returns null for an invalid challenge.
 * @property {(vendorSettings: object, rawBody: Buffer, headers: object) => boolean} isSignatureValid
 * @property {(bodyText: string) => { ownerId: string, externalId: string, eventKey: string }[]} parseLeadEvents
 *   `eventKey` is the same for a redelivered event.
 */

export const SOCIAL_VENDORS = { meta: metaVendor, linkedin: linkedinVendor };
