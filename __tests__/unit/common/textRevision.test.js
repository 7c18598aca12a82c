import {isRevision} from '../../../src/utils/textRevision';

test.each([
  ['Helo', 'Hello'],
  ['Hi', 'Hi everyone, when do the gates open?'],
  ['see you at gate 5', 'See you at gate 6!'],
  ['我们五点在门口见', '我们五点在门口见面'],
])('%j has the revision %j', (earlierText, text) => {
  expect(isRevision(text, earlierText)).toBe(true);
});

test.each([
  ['Hello', 'How much is it?'],
  ['Hi', 'Hilarious'],
  ['Where is the stage?', 'Who is the singer?'],
  ['Thanks, see you all at the gate', 'Thanks'],
  ['👍', '👎'],
])('%j is unrelated to %j', (earlierText, text) => {
  expect(isRevision(text, earlierText)).toBe(false);
});
