import fs from 'node:fs';
import {fileURLToPath} from 'node:url';
import {encodeWav, synthesizeNotes} from '../../dev/seed/audio.js';

const MICROPHONE_FILE_PATH = fileURLToPath(
  new URL('../../.cache/microphone.wav', import.meta.url),
);

// This list replaces Playwright's, since Chromium reads only the last one.
const DISABLED_FEATURES = [
  // These would address the network beyond loopback.
  'AimEnabled',
  'DialMediaRouteProvider',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  'Translate',
  'WebRtcHideLocalIpsWithMdns',
  // These start unused renderers, for about 1 s of CPU time per phone.
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
];

export const CHROMIUM_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
  '--disable-gpu',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  '--allow-loopback-in-peer-connection',
  `--disable-features=${DISABLED_FEATURES.join(',')}`,
  '--autoplay-policy=no-user-gesture-required',
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-audio-capture=${MICROPHONE_FILE_PATH}`,
];

/** Writes the signal of the fake microphone: uninterrupted, at varying levels. */
export default function writeMicrophoneFile() {
  const notes = [0.5, 0.1, 0.3, 0.05, 0.6, 0.2, 0.08].map(amplitude => [
    440,
    100,
    amplitude,
  ]);
  fs.writeFileSync(MICROPHONE_FILE_PATH, encodeWav(synthesizeNotes(notes)));
}
