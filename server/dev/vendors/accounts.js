import { EventEmitter, once } from 'node:events';

export const DEMO_ACCOUNT_ID = '4815162';

// Serials start from the clock, so ids and tokens from before a restart stay distinct and valid.
let lastSerial = Date.now();

export function generateSerial() {
  lastSerial += 1;
  return lastSerial;
}

/** One customer's account at a vendor. Tests change its fields to set up a case. */
export class MockAccount {
  id = String(generateSerial());
  name = 'Harborlight Supply';
  requests = [];
  refreshCount = 0;
  /** The `scope` of the last authorization. */
  grantedScope = '';
  #faults = [];
  #minSerialByTokenKind = { access: 0, refresh: 0, api: 0, shortLived: 0 };

  /** @param {'access' | 'refresh' | 'api' | 'shortLived'} kind */
  issueToken(kind) {
    return `${this.id}.${kind}.${generateSerial()}`;
  }

  acceptsToken(token, kinds) {
    const [, kind, serial] = token.split('.');
    return kinds.includes(kind) && Number(serial) > this.#minSerialByTokenKind[kind];
  }

  invalidateTokens(...kinds) {
    for (const kind of kinds) {
      this.#minSerialByTokenKind[kind] = generateSerial();
    }
  }

  revokeAccess() {
    this.invalidateTokens('access', 'refresh', 'api');
  }

  /**
   * Fails the next request for which `matchesRequest` is true. A "lost_response" applies the
   * request and then drops the connection.
   * @param {'burst_limit' | 'quota' | 'forbidden' | 'outage' | 'lost_response'} kind
   */
  injectFault(kind, matchesRequest = () => true) {
    this.#faults.push({ kind, matchesRequest });
  }

  /** Holds the next matching request until the returned function is called. */
  pauseRequest(matchesRequest) {
    const events = new EventEmitter();
    this.#faults.push({ resumption: once(events, 'resume'), matchesRequest });
    return () => events.emit('resume');
  }

  consumeFault(request) {
    const fault = this.#faults.find(({ matchesRequest }) => matchesRequest(request));
    this.#faults = this.#faults.filter((otherFault) => otherFault !== fault);
    return fault;
  }
}

export function findAccountByToken(accounts, token, kinds) {
  const account = accounts.get(token?.split('.')[0]);
  return account?.acceptsToken(token, kinds) ? account : null;
}

export function getBearerToken(request) {
  return request.get('authorization')?.replace('Bearer ', '');
}

/**
 * Returns middleware that sets `request.account`, or sends one of the vendor's failures.
 * @param {Record<string, { status: number, body: object, headers?: object }>} failures By fault
 *   kind, plus "unauthorized".
 */
export function requireAccount(accounts, failures, getToken = getBearerToken) {
  return async function checkAccount(request, response, next) {
    const account = findAccountByToken(accounts, getToken(request), ['access', 'api']);
    const requestText = `${request.method} ${decodeURIComponent(request.originalUrl)} ${JSON.stringify(request.body ?? {})}`;
    account?.requests.push(requestText);

    const fault = account ? account.consumeFault(requestText) : { kind: 'unauthorized' };
    await fault?.resumption;
    if (fault?.kind === 'lost_response') {
      response.end = () => response.destroy();
    } else if (fault?.kind) {
      const { status, headers = {}, body } = failures[fault.kind];
      response.status(status).set(headers).json(body);
      return;
    }
    request.account = account;
    next();
  };
}
