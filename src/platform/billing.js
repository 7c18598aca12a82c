const reportUnavailable = async () => ({status: 'unavailable', receipt: null});

/** The app links no store billing library, so it cannot sell the Plus plan. */
export const unavailableBilling = {
  getPlan: async () => ({isAvailable: false, priceLabel: null}),
  purchase: reportUnavailable,
  restore: reportUnavailable,
};
