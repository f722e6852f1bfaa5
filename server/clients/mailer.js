import nodemailer from 'nodemailer';

// The app waits for the mail to be accepted. nodemailer's defaults are up to 10 minutes.
const TIMEOUT_MS = 10_000;

/** Returns a nodemailer transport, or null without SMTP_URL. */
export function createMailer({ smtpUrl, mailFrom }) {
  if (!smtpUrl) return null;
  return nodemailer.createTransport(
    { url: smtpUrl, connectionTimeout: TIMEOUT_MS, greetingTimeout: TIMEOUT_MS, socketTimeout: TIMEOUT_MS },
    { from: mailFrom },
  );
}
