import {linkRequested} from '../common/shellSlice';

const openPressedNotifications = (store, {services}) =>
  services.notifications.subscribeToPresses(link =>
    store.dispatch(linkRequested(link)),
  );

export default {tasks: [openPressedNotifications]};
