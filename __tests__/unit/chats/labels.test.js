import {
  getContentSummary,
  getEventSummary,
} from '../../../src/utils/chatLabels';

test('shows the real extension of a file in its summary', () => {
  const content = {kind: 'file', files: [{name: 'plan\u202efdp.apk'}]};

  expect(getContentSummary({content}).text).toBe('planfdp.apk');
});

test('keeps the direction of an event that starts with a right-to-left name', () => {
  const {text} = getEventSummary({name: 'memberLeft'}, {senderName: 'ليلى'});

  expect(text).toBe('\u200eليلى\u200e left the group');
});

test.each([
  [{content: {kind: 'text', text: 'East gate'}}, true],
  [{content: {kind: 'file', files: [{name: 'plan.pdf'}]}}, true],
  [{content: {kind: 'voice'}}, undefined],
  [{noticeCode: 'deleted'}, undefined],
])('marks only user content as truncatable: %j', (result, expected) => {
  expect(getContentSummary(result).isUserContent).toBe(expected);
});
