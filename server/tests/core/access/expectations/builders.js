/**
 * @typedef {object} Expectation
 * @property {string[]} roles The roles that may call the operation.
 * @property {string} [refusalCode] What the other roles get, if not FORBIDDEN.
 * @property {(records: object) => object} [buildQuery]
 * @property {(records: object) => object} [buildBody]
 * @property {object} [uploadFields] Makes the request multipart, with these fields and a file.
 * @property {Function} [createTarget] Creates the record for `{id}`, in place of the shared one.
 * @property {string} [errorCode] A refusal of the input, which comes after authorization.
 * @property {boolean} [isMemberOnly] It refuses every API key, as MEMBER_ONLY_PATTERNS do.
 * @property {boolean} [revokesAccess] The call ends the caller's session or membership.
 * @property {number} [otherWorkspaceStatus] The status for another workspace's ids, if not 404.
 */

export const MESSAGE = { subject: 'News', body: 'Hello' };

export function allowRoles(roles, body, errorCode) {
  return { roles, buildBody: () => body, errorCode };
}

export function expandReads(rolesByName, buildPath, refusalCode) {
  return Object.fromEntries(
    Object.entries(rolesByName).map(([name, roles]) => [
      `GET ${buildPath(name)}`,
      { roles, refusalCode },
    ]),
  );
}
