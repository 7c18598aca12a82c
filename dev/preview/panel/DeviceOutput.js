import {useEffect, useState} from 'react';

const LABELS_BY_EVENT_TYPE = {
  notificationDisplayed: 'Notification',
  textCopied: 'Copied',
  textShared: 'Shared',
  fileShared: 'Opened file',
  urlOpened: 'Opened link',
  smsComposed: 'SMS composer',
  settingsOpened: 'Opened Settings',
};

/** Shows the latest request that the app made to the operating system. */
const DeviceOutput = ({device}) => {
  const [event, setEvent] = useState(null);

  useEffect(() => {
    const unsubscribes = Object.keys(LABELS_BY_EVENT_TYPE).map(type =>
      device.subscribeToEvents(type, setEvent),
    );
    return () => unsubscribes.forEach(unsubscribe => unsubscribe());
  }, [device]);

  return (
    event && (
      <p>
        <b>{LABELS_BY_EVENT_TYPE[event.type]}</b> {event.title}{' '}
        {event.body ?? event.text ?? event.url}{' '}
        {event.uri && (
          <a href={event.uri} download>
            Download
          </a>
        )}
        {event.link && (
          <button
            onClick={() =>
              device.emitEvent('notificationPressed', {link: event.link})
            }>
            Tap
          </button>
        )}
      </p>
    )
  );
};

export default DeviceOutput;
