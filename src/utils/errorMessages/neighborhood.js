export default {
  'location-unavailable':
    'Your phone couldn’t find its location. Check that location is turned on.',
};
