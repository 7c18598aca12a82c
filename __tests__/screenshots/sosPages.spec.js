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

/** Runs in the page, and scales its text as a phone's browser does. */
const setFontScale = ({fontScale}) => {
  const scaledSheet = new CSSStyleSheet();
  for (const {selectorText, style} of document.styleSheets[0].cssRules) {
    if (style?.fontSize.includes('px')) {
      scaledSheet.insertRule(
        `${selectorText} {font-size: calc(${style.fontSize} * ${fontScale})}`,
      );
    }
  }
  document.adoptedStyleSheets = [scaledSheet];
};

test('the pages of an SMS contact', async ({page}) => {
  const phone = {page, setDevice: state => page.evaluate(setFontScale, state)};
  for (const [name, fields] of Object.entries(FIELDS_BY_NAME)) {
    await page.setContent(renderPage({...VIEW, name, ...fields}));
    await captureScreen(phone, `sos/page-${name}`);
  }
  await page.setContent(renderPage({...VIEW, name: 'confirmed'}));
  await page.getByText('Stop getting these alerts').click();
  await captureScreen(phone, 'sos/page-revocation');
});
