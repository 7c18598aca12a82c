const SMTP_TIMEOUT_MS = 8000;

/** Sends an SMS as mail to `<E.164 number>@<gatewayDomain>`. */
export const createSmsGateway = ({smtpUrl, gatewayDomain, fromAddress}) => ({
  send: async (phoneNumber, text) => {
    if (!/^\+[1-9]\d{6,14}$/.test(phoneNumber)) {
      throw new Error('phoneNumber is not in E.164 format');
    }
    // Loaded on first use to keep it out of every other cold start.
    const {createTransport} = await import('nodemailer');
    await createTransport({
      url: smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    }).sendMail({
      from: fromAddress,
      to: `${phoneNumber}@${gatewayDomain}`,
      text,
    });
  },
});
