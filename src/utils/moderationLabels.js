export const RULES_ENFORCEMENT_NOTE =
  'Moderators remove content that breaks these rules and can suspend the account behind it.';

export const REASON_LABELS = {
  spam: 'Spam or scam',
  harassment: 'Harassment or bullying',
  hate: 'Hate speech',
  sexual: 'Nudity or sexual content',
  violence: 'Violence or threats',
  childSafety: 'Child safety',
  misinformation: 'False information',
  other: 'Something else',
};

export const TARGET_NOUNS = {
  post: 'post',
  comment: 'comment',
  story: 'story',
  channel: 'channel',
  community: 'community',
  stream: 'stream',
  user: 'account',
};
