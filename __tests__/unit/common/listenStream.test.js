import {
  createFrameTransformer,
  createMessageCorrector,
} from '../../../dev/preview/listenStream';

const formatTime = seconds => `2027-01-08T15:38:${seconds}Z`;

const encodeFrame = message => {
  const json = JSON.stringify([[1, [message]]]);
  return `${json.length}\n${json}`;
};

/** `lists/alex` is missing in a snapshot at second 45.9, and then name arrives. */
const encodeStream = (name, seconds) =>
  [
    'noop',
    {documentDelete: {document: 'lists/alex', readTime: formatTime('44')}},
    {targetChange: {readTime: formatTime('45.900')}},
    {documentChange: {document: {name, updateTime: formatTime(seconds)}}},
  ]
    .map(encodeFrame)
    .join('');

const transformChunks = chunks => {
  const {transform} = createFrameTransformer(createMessageCorrector());
  const frames = [];
  for (const chunk of chunks) {
    transform(Buffer.from(chunk), {enqueue: frame => frames.push(frame)});
  }
  return Buffer.concat(frames).toString();
};

test('dates a late creation after the snapshot that lacked it', () => {
  const output = transformChunks([encodeStream('lists/alex', '45.899999')]);

  expect(output).toBe(encodeStream('lists/alex', '45.900000001'));
});

test('keeps the order of two late versions', () => {
  const document = {name: 'lists/alex', updateTime: formatTime('45.200')};

  const output = transformChunks([
    encodeStream('lists/alex', '45.100'),
    encodeFrame({documentChange: {document}}),
  ]);

  expect(output).toMatch(/45\.900000001Z.*45\.900000002Z/s);
});

test.each([
  ['a creation after the snapshot', 'lists/alex', '45.900001'],
  ['a document that was not missing', 'lists/maya', '40'],
])('does not change %s', (_, name, seconds) => {
  const input = encodeStream(name, seconds);

  expect(transformChunks([input])).toBe(input);
});

test('reassembles frames that are split across chunks', () => {
  const input = encodeStream('lists/zoë', '40');

  expect(transformChunks([...input])).toBe(input);
});
