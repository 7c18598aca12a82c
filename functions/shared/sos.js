import * as v from 'valibot';
import {MAX_PHONE_INPUT_LENGTH, normalizePhoneNumber} from './phoneNumber.js';
import {coordinatesSchema, createTextSchema, idSchema} from './schemas.js';

export const MAX_SOS_CONTACT_COUNT = 5;

export const getSosNotificationId = (eventId, stage) =>
  `sos-${eventId}-${stage}`;

/** Returns the ids of the notifications that can quote an event's position. */
export const getPositionNotificationIds = eventId =>
  ['alert', 'located'].map(stage => getSosNotificationId(eventId, stage));

export const isSosRecipient = contact =>
  contact.state === 'verified' && contact.isIncluded;

/** Returns the position that an event document holds, or null. */
export const getEventPosition = ({lastLat, lastLng, accuracyM, locatedAt}) =>
  lastLat === null
    ? null
    : {lat: lastLat, lng: lastLng, accuracyM, measuredAt: locatedAt};

const regionalNumberSchema = v.pipe(
  v.object({
    phoneNumber: v.pipe(
      v.string(),
      v.maxLength(MAX_PHONE_INPUT_LENGTH, 'Enter only the number.'),
    ),
    regionCode: v.pipe(v.string(), v.length(2)),
  }),
  v.forward(
    v.check(
      ({phoneNumber, regionCode}) =>
        normalizePhoneNumber(phoneNumber, regionCode) !== null,
      'This isn’t a valid number. Check the digits and the country.',
    ),
    ['phoneNumber'],
  ),
);

// One object would check the number only after every other field is valid.
export const phoneContactSchema = v.intersect([
  regionalNumberSchema,
  v.object({
    name: createTextSchema({
      maxLength: 40,
      requiredMessage: 'Enter their name.',
    }),
    smsConsent: v.pipe(
      v.boolean(),
      v.value(true, 'Tick the box to confirm that they agreed.'),
    ),
  }),
]);

export const userContactSchema = v.object({userId: idSchema});

export const contactReferenceSchema = v.object({contactId: idSchema});

export const contactInclusionSchema = v.object({
  contactId: idSchema,
  isIncluded: v.boolean(),
});

const eventIdSchema = v.pipe(v.string(), v.regex(/^[\da-z-]{1,64}$/i));

const deviceTimeSchema = v.pipe(
  v.number(),
  v.minValue(-1e13),
  v.maxValue(1e13),
);

// Half of the Earth's circumference.
const MAX_ACCURACY_M = 20000000;

export const positionSchema = v.object({
  ...coordinatesSchema.entries,
  accuracyM: v.fallback(
    v.nullable(v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_ACCURACY_M))),
    null,
  ),
  measuredAt: deviceTimeSchema,
});

const isKnownTimeZone = timeZone => {
  try {
    return Boolean(new Intl.DateTimeFormat('en-US', {timeZone}));
  } catch {
    return false;
  }
};

export const eventReferenceSchema = v.object({eventId: eventIdSchema});

/**
 * Times are by the phone's clock, which read sentAt when it sent the request. An
 * unknown timeZone is replaced, because it must not stop an alert.
 */
export const startSosSchema = v.object({
  eventId: eventIdSchema,
  // The previous SOS, if the server has not confirmed its end.
  replacedEventId: v.nullish(eventIdSchema),
  isTest: v.optional(v.boolean(), false),
  startedAt: deviceTimeSchema,
  sentAt: deviceTimeSchema,
  timeZone: v.pipe(
    v.nullish(v.string(), 'UTC'),
    v.maxLength(100),
    v.transform(timeZone => (isKnownTimeZone(timeZone) ? timeZone : 'UTC')),
  ),
  position: v.nullish(positionSchema, null),
});

export const sosPositionSchema = v.object({
  eventId: eventIdSchema,
  sentAt: deviceTimeSchema,
  position: positionSchema,
});
