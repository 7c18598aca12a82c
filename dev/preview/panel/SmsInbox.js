import {tokenize} from 'linkifyjs';
import {useEffect, useState} from 'react';
import {getPorts, HOST} from '../../environment.js';

const POLL_INTERVAL_MS = 2000;
const INBOX_URL = `http://${HOST}:${getPorts(import.meta.env.PORT_OFFSET).smsInbox}`;

const renderToken = (token, index) =>
  token.isLink ? (
    <a key={index} href={token.toHref()} target="_blank" rel="noreferrer">
      {token.toString()}
    </a>
  ) : (
    token.toString()
  );

const SmsInbox = () => {
  const [messages, setMessages] = useState([]);

  useEffect(() => {
    const timer = setInterval(
      async () => setMessages(await (await fetch(INBOX_URL)).json()),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  return (
    <section>
      <h2>SMS inbox</h2>
      {messages.length === 0 && <p>Texts to SOS contacts appear here.</p>}
      {messages.toReversed().map(({phoneNumber, text, receivedAt}) => (
        <p key={`${phoneNumber}-${receivedAt}`}>
          <b>{phoneNumber}</b> {tokenize(text).map(renderToken)}
        </p>
      ))}
    </section>
  );
};

export default SmsInbox;
