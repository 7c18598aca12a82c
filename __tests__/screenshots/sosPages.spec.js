import {renderPage} from '../../functions/src/controllers/sosPage/views.js';
import {captureScreen, test} from '../support/screenshots.js';
import {POSITION} from '../support/sos.js';

const NOW_MS = Date.UTC(2027, 0, 8, 17, 42);
const VIEW = {
  displayName: 'Maximiliana Featherstonehaugh von Bergen',
  timeZone: 'America/Los_Angeles',
  startedAt: NOW_MS - 180000,
  nowMs: NOW_MS,
  position: {...POSITION, measuredAt: NOW_MS - 12000},
};

const FIELDS_BY_NAME = {
  invitation: {},
  wrongCode: {name: 'invitation', codeResult: 'wrong'},
  codeExpired: {},
  confirmed: {},
  alert: {},
  seenWithoutLocation: {
    name: 'alert',
    displayName: 'ليلى الحسيني',
    position: null,
    isSeen: true,
  },
  test: {},
  ended: {},
  superseded: {},
  linkExpired: {},
  revoked: {},
  unavailable: {},
  notFound: {},
};

test('the pages of an SMS contact', async ({page}) => {
  for (const [name, fields] of Object.entries(FIELDS_BY_NAME)) {
    await page.setContent(renderPage({...VIEW, name, ...fields}));
    await captureScreen({page}, `sos/page-${name}`);
  }
  await page.setContent(renderPage({...VIEW, name: 'confirmed'}));
  await page.getByText('Stop getting these alerts').click();
  await captureScreen({page}, 'sos/page-revocation');
});
