import {useState} from 'react';
import {DEMO_USERS} from '../../seed/demoUsers.js';
import DeviceControls from './DeviceControls.js';
import SmsInbox from './SmsInbox.js';

const PHONES = [
  {title: 'Left phone', login: DEMO_USERS.alex.handle},
  {title: 'Right phone', login: DEMO_USERS.maya.handle},
];

// The emulators start empty, so the phones' storage lasts for one run too.
if (localStorage.getItem('runId') !== import.meta.env.RUN_ID) {
  localStorage.clear();
  localStorage.setItem('runId', import.meta.env.RUN_ID);
}

const getPhoneUrl = login =>
  `phone.html?${new URLSearchParams({id: login, state: JSON.stringify({login}), signedIn: ''})}`;

const Panel = () => {
  const [devicesByLogin, setDevicesByLogin] = useState({});

  const observeFrame = (frame, login) => {
    const handleReady = () =>
      setDevicesByLogin(devices => ({
        ...devices,
        [login]: frame.contentWindow.device,
      }));
    frame.addEventListener('deviceready', handleReady);
    return () => frame.removeEventListener('deviceready', handleReady);
  };

  return (
    <>
      {PHONES.map(({title, login}) => (
        <iframe
          key={login}
          ref={frame => observeFrame(frame, login)}
          title={title}
          src={getPhoneUrl(login)}
          allow="microphone; camera; autoplay"
        />
      ))}
      <aside>
        {PHONES.filter(({login}) => devicesByLogin[login]).map(
          ({title, login}) => (
            <DeviceControls
              key={login}
              title={title}
              device={devicesByLogin[login]}
            />
          ),
        )}
        <SmsInbox />
      </aside>
    </>
  );
};

export default Panel;
