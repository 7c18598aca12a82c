/** Opens a row of the Profile tab. name is its title, or a pattern for it. */
export const openProfileItem = async (phone, name) => {
  await phone.openTab('Profile');
  await phone.getButton(name).click();
};

export const signOutPhone = async phone => {
  await openProfileItem(phone, 'Sign out');
  await phone.confirmDialog('Sign out');
  await phone.getButton('Continue with Google').waitFor();
};
