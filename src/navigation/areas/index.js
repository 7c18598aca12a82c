import calls from './calls';
import channels from './channels';
import chats from './chats';
import communities from './communities';
import feed from './feed';
import live from './live';
import moderation from './moderation';
import neighborhood from './neighborhood';
import people from './people';
import profile from './profile';
import radio from './radio';
import sos from './sos';

/**
 * An area declares its part of the interface. Every key is optional.
 * - screens: `{name, component, path, options, getId}`; path is its deep link
 * - sections: `{tabName, label, component, headerActions, badge}`; a tab with
 *   several sections shows them as segments
 * - dockItems: components that float above every tab
 * - overlays: components that are mounted on every signed-in screen
 */
const areas = [
  channels,
  radio,
  chats,
  calls,
  people,
  feed,
  communities,
  live,
  neighborhood,
  moderation,
  profile,
  sos,
];

const collectDeclarations = key => areas.flatMap(area => area[key] ?? []);

export const screens = collectDeclarations('screens');
export const dockItems = collectDeclarations('dockItems');
export const overlays = collectDeclarations('overlays');

export const getTabSections = tabName =>
  collectDeclarations('sections').filter(
    section => section.tabName === tabName,
  );
