import {randomUUID} from 'node:crypto';

const SMTP_TIMEOUT_MS = 8000;

/**
 * nodemailer's composer encodes a line of over 76 characters as
 * quoted-printable, which breaks links on gateways that forward the raw body.
 */
const createRawMessage = ({from, to, text, messageId}) =>
  [
    `From: ${from}`,
    `To: ${to}`,
    `Date: ${new Date().toUTCString()}`,
    `Message-ID: <${messageId}@earshot>`,
    'MIME-Version: 1.0',
    'Content-Type: text/plain; charset=utf-8',
    'Content-Transfer-Encoding: 8bit',
    '',
    ...text.split('\n'),
  ].join('\r\n');

/**
 * Sends an SMS as mail to `<E.164 number>@<gatewayDomain>`. timeoutMs bounds the
 * connection with its greeting, and then each reply. No error names the number.
 * An error has isUnconfirmed if the gateway got the whole message but did not
 * reply, so that the SMS can have been sent.
 */
export const createSmsGateway = ({
  smtpUrl,
  gatewayDomain,
  fromAddress: from,
  timeoutMs = SMTP_TIMEOUT_MS,
}) => ({
  send: async (phoneNumber, text, messageId = randomUUID()) => {
    if (!/^\+[1-9]\d{5,14}$/.test(phoneNumber)) {
      throw new Error('phoneNumber is not in E.164 format');
    }
    // Loaded on first use to keep it out of every other cold start.
    const {createTransport} = await import('nodemailer');
    const to = `${phoneNumber}@${gatewayDomain}`;
    let isTransmitted = false;
    // Only its log says that nodemailer has written the end of the message.
    const handleLogEntry = ({tnx}) => {
      isTransmitted ||= tnx === 'message';
    };
    try {
      await createTransport({
        url: smtpUrl,
        connectionTimeout: timeoutMs,
        socketTimeout: timeoutMs,
        logger: {info: handleLogEntry},
      }).sendMail({
        envelope: {from, to, use8BitMime: true},
        raw: createRawMessage({from, to, text, messageId}),
      });
    } catch ({code, responseCode}) {
      // The original error is dropped: its message and fields quote `to`.
      const error = new Error(
        `SMTP delivery failed with code ${code}, responseCode ${responseCode}`,
      );
      error.isUnconfirmed = isTransmitted && !responseCode;
      throw error;
    }
  },
});
