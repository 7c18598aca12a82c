export const DEMO_USERS = {
  alex: {handle: 'alex', displayName: 'Alex Kim', plan: 'plus'},
  maya: {handle: 'maya_o', displayName: 'Maya Okafor'},
  jonas: {handle: 'jonas', displayName: 'Jonas Reyes'},
  priya: {handle: 'priya', displayName: 'Priya Shah', plan: 'plus'},
  theo: {handle: 'theo_b', displayName: 'Theo Brandt'},
  layla: {handle: 'layla', displayName: 'ليلى الحسيني'},
  max: {
    handle: 'maximiliana_von_berg',
    displayName: 'Maximiliana Featherstonehaugh von Bergen',
  },
};
