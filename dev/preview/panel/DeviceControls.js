import {useSyncExternalStore} from 'react';
import DeviceOutput from './DeviceOutput.js';

const PERMISSIONS = [
  'microphone',
  'camera',
  'location',
  'notifications',
  'contacts',
];

const CHOICES = [
  ['uploadMode', 'Uploads', ['normal', 'slow', 'failing']],
  ['networkType', 'Network', ['wifi', 'cellular']],
  [
    'purchaseOutcome',
    'Purchases',
    ['purchased', 'pending', 'cancelled', 'failed', 'unavailable'],
  ],
];

const DeviceControls = ({title, device}) => {
  const state = useSyncExternalStore(device.observeState, device.getState);

  const renderCheckbox = (label, isChecked, getChanges) => (
    <label key={label}>
      {label}
      <input
        type="checkbox"
        checked={isChecked}
        onChange={({target}) => device.setState(getChanges(target.checked))}
      />
    </label>
  );

  const renderFlag = (label, name) =>
    renderCheckbox(label, state[name], value => ({[name]: value}));

  const renderPermission = name =>
    renderCheckbox(
      `Deny ${name}`,
      state.deniedPermissions.includes(name),
      isDenied => ({
        deniedPermissions: isDenied
          ? [...state.deniedPermissions, name]
          : state.deniedPermissions.filter(other => other !== name),
      }),
    );

  return (
    <section aria-label={`${title} controls`}>
      <h2>{title}</h2>
      {renderCheckbox('Offline', !state.isOnline, value => ({
        isOnline: !value,
      }))}
      {renderFlag('Block WebRTC', 'isWebRtcBlocked')}
      {renderFlag('In a phone call', 'isAudioInterrupted')}
      {PERMISSIONS.map(renderPermission)}
      {CHOICES.map(([name, label, options]) => (
        <label key={name}>
          {label}
          <select
            value={state[name]}
            onChange={({target}) => device.setState({[name]: target.value})}>
            {options.map(option => (
              <option key={option}>{option}</option>
            ))}
          </select>
        </label>
      ))}
      <label>
        Next sign-in as
        <input
          type="text"
          value={state.login}
          onChange={({target}) => device.setState({login: target.value})}
        />
      </label>
      <DeviceOutput device={device} />
    </section>
  );
};

export default DeviceControls;
