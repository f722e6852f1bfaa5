import { createHmac } from 'node:crypto';

export function computeHmac(apiKey, text) {
  return createHmac('sha256', apiKey).update(text).digest('base64');
}

/** Signs the unencoded `name=value` pairs of `parameters`, sorted by name. */
export function computeSignature(apiKey, parameters) {
  const pairs = Object.keys(parameters)
    .sort()
    .map((name) => `${name}=${parameters[name]}`);
  return computeHmac(apiKey, pairs.join('&'));
}
