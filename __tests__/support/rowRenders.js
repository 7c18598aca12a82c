/**
 * Records the renders of MemoizedRow, the result of `memo()`. Call it before the
 * screen mounts. getRowId receives the props of a render.
 */
export const trackRowRenders = (MemoizedRow, getRowId) => {
  const renderSpy = jest.spyOn(MemoizedRow, 'type').mockClear();
  return {
    clearRenders: () => renderSpy.mockClear(),
    /** Returns the id of each row that has rendered since clearRenders. */
    getRenderedIds: () => [
      ...new Set(renderSpy.mock.calls.map(([props]) => getRowId(props))),
    ],
  };
};
