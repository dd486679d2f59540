import { ApiError, isMembershipError } from './ApiError';
import { addIdempotencyKeys } from './idempotency';

const UPLOAD_TIMEOUT_MS = 5 * 60_000;

function buildFormData(fields) {
  const formData = new FormData();
  Object.entries(fields).forEach(([name, value]) => formData.append(name, value));
  return formData;
}

/**
 * Creates the client that features call. Its methods return the response's `data`, or throw
 * ApiError. After a 401 it refreshes the token and repeats the request once.
 * @param {{ sub: string, workspaceId: string }} [options.requiredClaims] Binds the client to one
 *   user and workspace, so that a request that outlives a switch cannot use the next one's token.
 */
export function createApiClient({ httpClient, tokenManager, requiredClaims, onMembershipChanged }) {
  function getAccessToken() {
    const claims = tokenManager.getClaims();
    if (
      requiredClaims &&
      (claims?.sub !== requiredClaims.sub || claims.workspaceId !== requiredClaims.workspaceId)
    ) {
      throw new ApiError({
        status: 403,
        code: 'NOT_A_MEMBER',
        message: `The access token is not for workspace "${requiredClaims.workspaceId}"`,
      });
    }
    return tokenManager.getTokens()?.accessToken;
  }

  async function sendWithRefresh(sendWithToken) {
    const accessToken = getAccessToken();
    try {
      return await sendWithToken(accessToken);
    } catch (error) {
      if (error.status !== 401 || !accessToken) {
        throw error;
      }
      await tokenManager.replaceAccessToken(accessToken);
      return sendWithToken(getAccessToken());
    }
  }

  async function sendRequest(config) {
    try {
      return await sendWithRefresh((accessToken) => httpClient.sendRequest(config, accessToken));
    } catch (error) {
      if (isMembershipError(error)) {
        onMembershipChanged();
      }
      throw error;
    }
  }

  async function requestData(config) {
    const { data } = await sendRequest(config);
    return data;
  }

  const sendWrite = addIdempotencyKeys(requestData);

  return {
    get: (url, params) => requestData({ url, params }),

    /** `options.isIdempotent` marks a request that is safe to repeat, and so needs no key. */
    post: (url, data, options) => sendWrite({ method: 'post', url, data, ...options }),
    put: (url, data) => sendWrite({ method: 'put', url, data }),
    patch: (url, data) => sendWrite({ method: 'patch', url, data }),
    delete: (url, data) => sendWrite({ method: 'delete', url, data }),

    /** Returns `{ data, meta }`. */
    getPage: (url, params) => sendRequest({ url, params }),

    /** Posts multipart fields. A file field takes a picked file's `formDataValue`. */
    uploadForm(url, fields) {
      return sendWrite({
        method: 'post',
        url,
        data: fields,
        transformRequest: buildFormData,
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: UPLOAD_TIMEOUT_MS,
      });
    },

    /** Calls `saveFile({ url, headers })`, such as the platform's `shareDownload`, with a valid token. */
    downloadFile(url, params, saveFile) {
      return sendWithRefresh((accessToken) =>
        saveFile({
          url: httpClient.buildUrl(url, params),
          headers: { Authorization: `Bearer ${accessToken}` },
        }),
      );
    },
  };
}
