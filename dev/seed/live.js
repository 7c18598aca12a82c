import {HOUR_MS} from '../../functions/shared/time.js';

// No stream is seeded as live, because its video needs a host's phone.
const SCHEDULED_STREAMS = [
  ['priya', 2, 'public', 'Main stage sound check'],
  ['alex', 5, 'followers', 'Walking the Harbor Fest site before gates open'],
  ['priya', 26, 'followers', 'Ask me anything about mixing outdoors'],
  ['alex', 74, 'public', 'Sunset set from the pier'],
];

export const seedLive = async ({clock}, users) => {
  const currentHourMs = Math.round(clock.now() / HOUR_MS) * HOUR_MS;
  for (const [index, stream] of SCHEDULED_STREAMS.entries()) {
    const [hostName, hourCount, audience, title] = stream;
    await users[hostName].call('scheduleStream', {
      streamId: `demo-stream-${index}`,
      title,
      audience,
      scheduledAt: currentHourMs + hourCount * HOUR_MS,
      reminder: true,
    });
  }
};
