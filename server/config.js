import { camelCase, mapKeys, pickBy } from 'es-toolkit';
import { z } from 'zod';

const ENCRYPTION_KEY_BYTE_COUNT = 32;
/** Settings that are useless without others: `[name, requiredName]`. */
const DEPENDENCIES = [
  ['PLATFORM_API_KEY', 'PLATFORM_APP_ID'],
  ['PLATFORM_API_KEY', 'ENCRYPTION_KEY'],
  ['BILL_GATEWAY_URL', 'BILL_GATEWAY_KEY'],
  ['BILL_GATEWAY_KEY', 'BILL_GATEWAY_URL'],
  ['SMTP_URL', 'MAIL_FROM'],
];

const SECURE_URL_PATTERN = /^(https:|http:\/\/(localhost|127\.0\.0\.1)(:\d+)?(\/|$))/;

const httpUrlSchema = z
  .url()
  .regex(SECURE_URL_PATTERN, 'must start with https://, except on localhost')
  .transform((url) => url.replace(/\/+$/, ''));
const listSchema = z.string().transform((text) => text.split(',').map((entry) => entry.trim()));

const environmentSchema = z
  .object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    LOG_LEVEL: z.enum(['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent']).default('info'),
    TRUST_PROXY: listSchema
      .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must be an IP address or a CIDR range')))
      .optional(),
    RATE_LIMIT_ALLOW_LIST: listSchema.pipe(z.array(z.ipv4())).optional(),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
    MAIL_FROM: z.string().optional(),
    ENCRYPTION_KEY: z
      .base64()
      .transform((text) => Buffer.from(text, 'base64'))
      .refine((key) => key.length === ENCRYPTION_KEY_BYTE_COUNT, `must be ${ENCRYPTION_KEY_BYTE_COUNT} bytes in Base64`)
      .optional(),
    PLATFORM_APP_ID: z.string().optional(),
    PLATFORM_API_KEY: z.string().optional(),
    PLATFORM_API_URL: httpUrlSchema.default('https://api.einvoice.nat.gov.tw'),
    INVOICE_FEED_URL: httpUrlSchema.default('https://invoice.etax.nat.gov.tw'),
    DRAW_ARCHIVE_URL: httpUrlSchema.default('https://www.etax.nat.gov.tw/etw-main'),
    LOVE_CODES_URL: httpUrlSchema.default('https://dataset.einvoice.nat.gov.tw/ods/portal/api/v1/DonateCodeList'),
    TAX_REGISTRY_URL: httpUrlSchema.default('https://eip.fia.gov.tw/data/BGMOPEN1.csv'),
    BILL_GATEWAY_URL: httpUrlSchema.optional(),
    BILL_GATEWAY_KEY: z.string().optional(),
  })
  .superRefine((environment, context) => {
    for (const [name, requiredName] of DEPENDENCIES) {
      if (environment[name] && !environment[requiredName]) {
        context.addIssue({ code: 'custom', path: [requiredName], message: `is required when ${name} is set` });
      }
    }
  });

/** Validates environment variables and returns them under camelCase keys. An empty variable counts as unset. */
export function parseConfig(environment) {
  const result = environmentSchema.safeParse(pickBy({ ...environment }, (value) => value !== ''));
  if (!result.success) throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  return mapKeys(result.data, (_value, name) => camelCase(name));
}

/** Returns which of the optional outside services `config` has credentials for. */
export function getCapabilities(config) {
  return {
    carrier: Boolean(config.platformApiKey),
    billPay: Boolean(config.billGatewayUrl),
    passwordReset: Boolean(config.smtpUrl),
  };
}
