export const getFirstName = displayName => displayName.split(' ')[0];

export const getInitials = displayName => {
  const initials = displayName.split(' ').map(word => [...word][0] ?? '');
  const lastInitial = initials.length > 1 ? initials[initials.length - 1] : '';
  return `${initials[0]}${lastInitial}`.toUpperCase();
};
