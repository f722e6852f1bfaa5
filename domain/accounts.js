import { z } from 'zod';
import { createCodeSchema, createEmailSchema } from './inputSchemas.js';

export const RESET_CODE_LENGTH = 6;
export const RESET_CODE_LIFETIME_MINUTES = 15;

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;
const MAX_DISPLAY_NAME_LENGTH = 40;

const emailSchema = createEmailSchema(MAX_EMAIL_LENGTH, 'EMAIL_INVALID');

const currentPasswordSchema = z
  .string('PASSWORD_REQUIRED')
  .min(1, 'PASSWORD_REQUIRED')
  .max(MAX_PASSWORD_LENGTH, 'PASSWORD_TOO_LONG');

const newPasswordSchema = z
  .string('PASSWORD_REQUIRED')
  .min(MIN_PASSWORD_LENGTH, 'PASSWORD_TOO_SHORT')
  .max(MAX_PASSWORD_LENGTH, 'PASSWORD_TOO_LONG');

const displayNameSchema = z
  .string('DISPLAY_NAME_REQUIRED')
  .overwrite((text) => text.replace(/\s+/g, ' ').trim())
  .min(1, 'DISPLAY_NAME_REQUIRED')
  .max(MAX_DISPLAY_NAME_LENGTH, 'DISPLAY_NAME_TOO_LONG');

const resetCodeSchema = createCodeSchema(new RegExp(`^\\d{${RESET_CODE_LENGTH}}$`), 'RESET_CODE_MALFORMED');

export const registrationSchema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export const credentialsSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export const passwordChangeSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export const resetCodeRequestSchema = z.object({
  email: emailSchema,
  language: z.enum(['zh-TW', 'en']).default('zh-TW'),
});

export const passwordResetSchema = z.object({
  email: emailSchema,
  code: resetCodeSchema,
  newPassword: newPasswordSchema,
});

/** The fields of a user that the member may set. */
export const userChangesSchema = z.object({ displayName: displayNameSchema, pushEnabled: z.boolean() }).partial();
