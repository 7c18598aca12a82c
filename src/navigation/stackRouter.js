const REMOVAL_ACTION_TYPES = ['GO_BACK', 'POP_TO_TOP', 'REPLACE'];

/**
 * Applies a removal to the screen that requested it and keeps the screens above.
 * By default it applies to the top screen, so a form that finishes saving would
 * close a call or an SOS that has opened over it. A screen that is already
 * closing removes nothing.
 */
export const extendStackRouter = router => ({
  getStateForAction: (state, action, options) => {
    if (!action.source || !REMOVAL_ACTION_TYPES.includes(action.type)) {
      return router.getStateForAction(state, action, options);
    }
    const index = state.routes.findIndex(({key}) => key === action.source);
    if (index === -1) {
      return state;
    }
    const lowerState = router.getStateForAction(
      {...state, index, routes: state.routes.slice(0, index + 1)},
      action,
      options,
    );
    const routes = lowerState?.routes.concat(state.routes.slice(index + 1));
    return lowerState && {...lowerState, index: routes.length - 1, routes};
  },
});
