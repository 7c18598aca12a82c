import {getStoryMedia} from '../../../shared/feed.js';

/** A publication is a post or a story. This table holds what differs. */
const KINDS_BY_COLLECTION = {
  posts: {
    timelineName: 'timeline',
    subcollectionNames: ['comments', 'likes'],
    getEntryFields: (post, ownerId) => ({isOwn: post.authorId === ownerId}),
    getMedia: post => post.media,
    getMediaFields: media => ({media}),
  },
  stories: {
    timelineName: 'storyTimeline',
    subcollectionNames: [],
    getEntryFields: story => ({expiresAt: new Date(story.expiresAt)}),
    getMedia: story => [getStoryMedia(story)],
    getMediaFields: ([{url, ...fields}]) => ({...fields, mediaUrl: url}),
  },
};

export const getPublicationKind = reference =>
  KINDS_BY_COLLECTION[reference.parent.id];

/** Stories, which have no scope, and status posts reach followers' timelines. */
export const isOnTimelines = ({scope = 'status'}) => scope === 'status';
