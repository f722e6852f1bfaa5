// The JSON endpoints of the Ministry's e-invoice API.
import { ENDPOINTS } from '../api/actions.js';
import { stringifyScalars } from '../api/formats.js';
import { createApiState } from '../api/state.js';
import { FAKE_APP_ID } from '../credentials.js';

const STRING_CODE_PATH = '/invapp/InvApp';

function runAction(path, request, controls) {
  const parameters = request.body;
  const isForm = request.headers['content-type']?.startsWith('application/x-www-form-urlencoded');
  if (!isForm || parameters.appID !== FAKE_APP_ID) return { code: 998 };

  const endpoint = ENDPOINTS[path][parameters.action];
  if (!endpoint) return { code: 904 };
  if (parameters.version !== endpoint.version || endpoint.requiredNames.some((name) => !parameters[name])) {
    return { code: 903 };
  }
  const { behavior, getAccount } = controls.api;
  if (behavior.rejectsStaleTimestamp && parameters.timeStamp * 1000 < Date.now()) return { code: 951 };
  if (parameters.cardNo && getAccount(parameters.cardNo).verifyCode !== parameters.cardEncrypt) return { code: 919 };

  const { code = 200, ...fields } = endpoint.handle(parameters, controls);
  return { v: endpoint.version, code: path === STRING_CODE_PATH ? String(code) : code, ...fields };
}

export default async function registerApiRoutes(platform) {
  const api = createApiState();
  platform.controls.api = api;

  for (const path of Object.keys(ENDPOINTS)) {
    platform.post(`/PB2CAPIVAN${path}`, async (request, reply) => {
      const action = request.body?.action;
      api.requestCounts[action] = (api.requestCounts[action] ?? 0) + 1;
      reply.type('text/html;charset=UTF-8');

      const fault = api.takeFault(action);
      if (fault === 'timeout') return reply.hijack();
      if (fault === 'http429') return reply.code(429).send('<h1>Too Many Requests</h1>');
      if (fault === 'http502') return reply.code(502).send('<h1>Bad Gateway</h1>');

      const fields = fault ? { code: fault } : runAction(path, request, platform.controls);
      const body = { ...fields, msg: Number(fields.code) === 200 ? '執行成功' : '執行失敗' };
      return JSON.stringify(api.behavior.hasStringScalars ? stringifyScalars(body) : body);
    });
  }
}
