import { retry } from 'es-toolkit';
import { z } from 'zod';
import { fetchWithLimits } from '../http.js';
import { PLATFORM_CODES, PlatformError } from './errors.js';
import { computeHmac, computeSignature } from './signature.js';

const ENDPOINTS = {
  QryWinningList: { path: '/invapp/InvApp', version: '0.2' },
  qryInvDetail: { path: '/invapp/InvApp', version: '0.6' },
  carrierInvChk: { path: '/invServ/InvServ', version: '0.6', hasTimestamp: true },
  carrierInvDetail: { path: '/invServ/InvServ', version: '0.5', hasTimestamp: true },
  qryCarrierAgg: { path: '/Carrier/Aggregate', version: '2.0', hasTimestamp: true, isSigned: true },
};
// The platform requires timeStamp to be 10 to 180 seconds ahead.
const TIMESTAMP_OFFSET_SECONDS = 60;
const RETRY_COUNT = 2;
const RETRY_BASE_DELAY_MS = 200;

const rowsSchema = z.array(z.object({})).nullish();
const listsSchema = z.object({ details: rowsSchema, carriers: rowsSchema });

// Shared by the clients of one process.
let lastSerial = 0;

async function postForm(url, parameters, timeoutMs) {
  try {
    const body = new URLSearchParams(parameters);
    // A redirect is refused because it would send the verification code to another address.
    const response = await fetchWithLimits(url, { method: 'POST', body, redirect: 'error', timeoutMs });
    return { status: response.status, text: await response.text() };
  } catch (cause) {
    throw new PlatformError(parameters.action, null, 'no response', { cause });
  }
}

/** The content type is ignored: the platform labels JSON as text/html. `code` is a string on some endpoints. */
function parseEnvelope(action, { status, text }) {
  if (status === 429) throw new PlatformError(action, PLATFORM_CODES.rateLimited, 'HTTP status 429');
  let body;
  try {
    body = JSON.parse(text);
  } catch {
    throw new PlatformError(action, null, `HTTP status ${status} with a body that is not JSON`);
  }
  const code = Number(body?.code) || null;
  if (code !== PLATFORM_CODES.success && code !== PLATFORM_CODES.morePages) {
    throw new PlatformError(action, code, `code ${code}, HTTP status ${status}`);
  }
  if (!listsSchema.safeParse(body).success) throw new PlatformError(action, null, 'a list is not an array of objects');
  return { ...body, code };
}

/** Returns `sendAction(action, parameters)`, which resolves to the response body and retries transient failures. */
export function createTransport({ config, log, timeoutMs }) {
  async function sendOnce(action, actionParameters) {
    const { path, version, hasTimestamp, isSigned } = ENDPOINTS[action];
    const parameters = { version, action, appID: config.platformAppId, ...actionParameters };
    if (hasTimestamp) parameters.timeStamp = Math.floor(Date.now() / 1000) + TIMESTAMP_OFFSET_SECONDS;
    if (isSigned) {
      lastSerial += 1;
      parameters.serial = String(lastSerial).padStart(10, '0');
      parameters.signature = computeSignature(config.platformApiKey, parameters);
    }

    const url = `${config.platformApiUrl}/PB2CAPIVAN${path}`;
    const body = parseEnvelope(action, await postForm(url, parameters, timeoutMs));
    // Only logged: the key of hashSerial is undocumented.
    if (isSigned && body.hashSerial !== computeHmac(config.platformApiKey, parameters.serial)) {
      log.warn({ action }, 'platform hashSerial does not match the request serial');
    }
    return body;
  }

  return (action, parameters) =>
    retry(() => sendOnce(action, parameters), {
      retries: RETRY_COUNT,
      delay: (attemptIndex) => RETRY_BASE_DELAY_MS * 2 ** attemptIndex,
      shouldRetry: (error) => error.isTransient,
    });
}
