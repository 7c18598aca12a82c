import {createIsolatedBackend} from '../../support/backend.js';
import {
  createModerator,
  createUsers,
  reportTarget,
} from '../../support/people.js';

const backend = createIsolatedBackend();

const FIRST_REPORT = {requestId: 'first', reason: 'spam', note: 'Sends ads'};
const SECOND_REPORT = {
  requestId: 'second',
  reason: 'violence',
  note: 'Threats',
};

let moderator;

const createAccountCase = async () => {
  const [reporter, {userId}] = await createUsers(backend, 2);
  const target = {targetType: 'user', targetId: userId};
  const sendReport = details => reportTarget(reporter, target, details);
  await sendReport(FIRST_REPORT);
  return {
    sendReport,
    dismissCase: () => moderator.call('dismissModerationCase', target),
    readCase: async () => {
      const {items} = await moderator.call('listModerationCases');
      return items.find(({targetId}) => targetId === userId);
    },
  };
};

beforeAll(async () => {
  moderator = await createModerator(backend);
});

test('reopens a dismissed case for a new report of the account', async () => {
  const {sendReport, dismissCase, readCase} = await createAccountCase();
  await dismissCase();

  await sendReport(SECOND_REPORT);

  expect(await readCase()).toMatchObject({reportCount: 1, notes: ['Threats']});
});

test('keeps a dismissed case closed when its report is replayed', async () => {
  const {sendReport, dismissCase, readCase} = await createAccountCase();
  await dismissCase();

  await sendReport(FIRST_REPORT);

  expect(await readCase()).toBeUndefined();
});

test('adds a twice-delivered second report to the open case once', async () => {
  const {sendReport, readCase} = await createAccountCase();

  await Promise.all([sendReport(SECOND_REPORT), sendReport(SECOND_REPORT)]);

  expect(await readCase()).toMatchObject({
    reportCount: 1,
    reasonCounts: {spam: 1, violence: 1},
    notes: ['Sends ads\nThreats'],
  });
});
