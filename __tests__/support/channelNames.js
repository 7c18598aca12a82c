const splitList = text => text.trim().split(/\s*,\s*/);

// Many entries share a word or a prefix, as the names of real channels do.
const LOCATIONS = splitList(`
  San Diego, San Jose, San Antonio, San Francisco, Santa Cruz, Santa Fe,
  Santa Rosa, Sandusky, New York, New Orleans, New Haven, Newark, Newport,
  Newcastle, North Bend, North Shore, Norfolk, Norwich, Port Angeles, Portland,
  Portsmouth, Porto, Lake Tahoe, Lake Placid, Lakewood, Lakeland, West End,
  West Seattle, Westminster, Westfield, South Bay, South Beach, Southampton,
  East Village, Eastbourne, Fort Worth, Fort Collins, Fort Wayne, Charleston,
  Charlotte, Chattanooga, Chicago, Chico, Columbus, Columbia, Colorado Springs,
  Springfield, Spokane, Seattle, Seaside, Boston, Boulder, Boise, Bozeman,
  Brooklyn, Bristol, Brighton, Brisbane, Austin, Augusta, Atlanta, Auckland,
  Denver, Denton, Detroit, Dublin, Durham, Madison, Madrid, Manchester,
  Manhattan, Manila, Miami, Milwaukee, Minneapolis, Montréal, Monterey, München,
  Nashville, Nairobi, Oakland, Omaha, Orlando, Ottawa, Phoenix, Philadelphia,
  Pittsburgh, Raleigh, Reno, Richmond, São Paulo, Salem, Salt Lake, St. Louis,
  St. John’s, Tacoma, Tampa, Toronto, Vancouver, Zürich`);

const TOPICS = splitList(`
  Trail Riders, Trail Runners, Traffic Watch, Train Spotters, Transit Riders,
  Truckers, Tow Trucks, Taxi Drivers, Delivery Drivers, Storm Chasers,
  Storm Watch, Weather Watch, Neighborhood Watch, Night Shift, Night Owls,
  Ham Radio, CB Radio, Search and Rescue, Animal Rescue, Fire Watch,
  Fishing Club, Film Crew, Stage Crew, Road Crew, Road Cyclists, Road Trips,
  Mountain Bikers, Motorcycle Club, Marathon Volunteers, Market Vendors, Marina,
  Sailing Club, Kayakers, Surf Report, Ski Patrol, Climbers, Campers, Hikers,
  Hunters, Birders, Dog Walkers, Parents, Students, Soccer Fans, Baseball Fans,
  Food Trucks, Off-Road 4x4, Drone Pilots, Lost & Found, Language Exchange`);

/** 5,000 distinct names. */
export const CHANNEL_NAMES = LOCATIONS.flatMap(location =>
  TOPICS.map(topic => `${location} ${topic}`),
);
