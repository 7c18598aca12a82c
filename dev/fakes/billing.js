/** A stand-in store whose outcome is the device's purchaseOutcome. */
export const createFakeBilling = device => {
  const isAvailable = () => device.getState().purchaseOutcome !== 'unavailable';
  return {
    getPlan: async () => ({
      isAvailable: isAvailable(),
      priceLabel: isAvailable() ? '$3.99 a month' : null,
    }),
    purchase: async () => {
      const {purchaseOutcome: status, login} = device.getState();
      if (status === 'failed') {
        throw new Error('The store rejected the payment');
      }
      if (status === 'purchased') {
        device.setState({receipt: `receipt-${login}`});
      }
      return {status, receipt: device.getState().receipt};
    },
    restore: async () => {
      const {receipt} = device.getState();
      return {status: receipt ? 'purchased' : 'none', receipt};
    },
  };
};
