export default {
  'purchase-failed': 'The store couldn’t complete that. Please try again.',
  'receipt-rejected': 'We couldn’t confirm this purchase with the store.',
  'receipt-expired': 'That subscription has ended.',
  'receipt-in-use': 'This purchase belongs to another Earshot account.',
  'credential-in-use': 'That Google account already has an Earshot account.',
  'credential-mismatch': 'Use the Apple Account that you signed in with.',
};
