import nodemailer from 'nodemailer';

import { settings } from '../config.js';
import { logger } from '../logger.js';

export const mailIsSetUp = () => Boolean(settings.smtpUrl);

const transport = mailIsSetUp() && nodemailer.createTransport(settings.smtpUrl);

// As an object, an address is never read as a list of several.
const one = (address) => address && { name: '', address };

const sender = () => settings.mailFrom ?? `rentals@${new URL(settings.publicUrl).hostname}`;

/**
 * Sends plain text, or prints it when no mail server is set, and resolves to whether that worked.
 * It never rejects: what the mail tells of is already saved, and the caller need not wait.
 */
export async function sendMail({ to, replyTo, subject, text }) {
  if (!transport) {
    console.log(`--- Mail to ${to}: ${subject}\n${text}\n--- Set SMTP_URL to have mail sent.`);
    return true;
  }
  try {
    await transport.sendMail({ from: sender(), to: one(to), replyTo: one(replyTo), subject, text });
    return true;
  } catch (err) {
    logger.error({ err }, 'A mail could not be sent. Check SMTP_URL and MAIL_FROM.');
    return false;
  }
}
