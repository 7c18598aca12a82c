import {once} from 'node:events';
import {buffer} from 'node:stream/consumers';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {HOST} from '../../environment.js';
import {startHttpServer} from './httpServer.js';

const getPhoneNumber = ({address}) => address.split('@')[0];

const createSmtpServer = ({messages, modesByPhoneNumber, socketsByPort}) =>
  new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: (recipient, _, onComplete) => {
      const mode = modesByPhoneNumber.get(getPhoneNumber(recipient));
      if (mode === 'failing') {
        // Real servers quote the address in their reply too.
        const error = new Error(`<${recipient.address}> is unavailable`);
        onComplete(Object.assign(error, {responseCode: 451}));
      } else if (mode !== 'hanging') {
        onComplete();
      }
    },
    onData: async (stream, {envelope, remotePort}, onComplete) => {
      const source = await buffer(stream);
      const phoneNumber = getPhoneNumber(envelope.rcptTo[0]);
      messages.push({
        phoneNumber,
        receivedAt: Date.now(),
        text: (await simpleParser(source)).text.trim(),
        source: source.toString(),
      });
      if (modesByPhoneNumber.get(phoneNumber) === 'disconnecting') {
        socketsByPort.get(remotePort).destroy();
      } else {
        onComplete();
      }
    },
  });

/**
 * Starts a stand-in SMTP-to-SMS gateway. On the smsInbox port, GET returns the
 * messages as JSON, and `PUT /<phoneNumber>/<mode>` makes that number `normal`,
 * `failing`, `hanging`, or `disconnecting` after the message and before the reply.
 */
export const startSmsServer = async ({smtp, smsInbox}) => {
  const messages = [];
  const modesByPhoneNumber = new Map();
  const socketsByPort = new Map();
  const smtpServer = createSmtpServer({
    messages,
    modesByPhoneNumber,
    socketsByPort,
  });
  smtpServer.server.on('connection', socket =>
    socketsByPort.set(socket.remotePort, socket),
  );
  await once(smtpServer.listen(smtp, HOST), 'listening');
  smtpServer.on('error', error => console.warn(`SMTP: ${error.message}`));

  const stopInbox = await startHttpServer(
    smsInbox,
    async (request, response) => {
      if (request.method === 'PUT') {
        const [, phoneNumber, mode] = request.url.split('/');
        modesByPhoneNumber.set(phoneNumber, mode);
        // An unread body would keep the socket of a test process open.
        response.writeHead(204).end();
        return;
      }
      response.setHeader('Content-Type', 'application/json');
      response.end(JSON.stringify(messages));
    },
  );
  return () => {
    smtpServer.close();
    stopInbox();
  };
};
