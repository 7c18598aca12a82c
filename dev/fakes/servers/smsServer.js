import {once} from 'node:events';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {HOST} from '../../environment.js';
import {startHttpServer} from './httpServer.js';

/** Starts a stand-in SMTP-to-SMS gateway whose inbox is served as JSON. */
export const startSmsServer = async ({smtp, smsInbox}) => {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: async (stream, {envelope}, onComplete) => {
      const {text} = await simpleParser(stream);
      const [phoneNumber] = envelope.rcptTo[0].address.split('@');
      messages.push({phoneNumber, text: text.trim(), receivedAt: Date.now()});
      onComplete();
    },
  });
  await once(smtpServer.listen(smtp, HOST), 'listening');

  const stopInbox = await startHttpServer(smsInbox, async (_, response) => {
    response.setHeader('Content-Type', 'application/json');
    response.end(JSON.stringify(messages));
  });
  return () => {
    smtpServer.close();
    stopInbox();
  };
};
