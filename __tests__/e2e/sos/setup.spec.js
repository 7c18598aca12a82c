import {readContacts} from '../../../functions/src/domain/sos/recipients.js';
import {expect, test} from '../../support/phones.js';
import {createHandset, createSender} from '../../support/sos.js';
import {openSetup, openSmsLink} from '../../support/sosPhones.js';

const fillPhoneForm = async (phone, phoneNumber) => {
  await openSetup(phone);
  await phone.getButton('Enter a phone number').click();
  await phone.getField('Name').fill('Lena Kim');
  await phone.getField('Mobile number').fill(phoneNumber);
};

test(
  'blocks saving a phone contact without the consent box',
  {tag: '@acceptance'},
  async ({backend, openPhone}) => {
    const sender = await createSender(backend);
    const phone = await openPhone(sender);
    const handset = createHandset();
    await fillPhoneForm(phone, handset.phoneNumber);

    await phone.getButton('Save and send code').click();

    await expect(phone.getText(/^Tick the box/)).toBeVisible();
    expect(await handset.fetchTexts()).toEqual([]);
    expect(await readContacts(backend.context, sender.userId)).toEqual([]);
  },
);

test('confirms a foreign number on the web page', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone(await createSender(backend));
  const handset = createHandset();
  await fillPhoneForm(phone, handset.phoneNumber.replace('+49', '0'));
  await phone.getButton('Country: United States').click();
  await phone.getField('Search countries').fill('germ');
  await phone.getText('Germany').click();
  await phone.page.getByRole('checkbox').click();
  await phone.getButton('Save and send code').dblclick();
  await expect(phone.getText('Not confirmed yet')).toBeVisible();
  expect(await handset.fetchTexts()).toHaveLength(1);

  const page = await openSmsLink(phone, handset);
  await page.getByLabel('6-digit code').fill(await handset.fetchCode());
  await page.getByRole('button', {name: 'Confirm'}).click();
  await expect(page.getByRole('heading')).toHaveText('You’re confirmed');
  await expect(phone.getText('SOS is ready')).toBeVisible();
});

test('lets a user contact accept, see a test alert and revoke', async ({
  backend,
  openPhone,
}) => {
  const contact = await backend.createUser({displayName: 'Maya Okafor'});
  const phone = await openPhone(await createSender(backend));
  const contactPhone = await openPhone(contact);
  await openSetup(phone);
  await phone.getButton('Find by handle').click();
  await phone.getField('Search by handle or name').fill(`@${contact.handle}`);
  await phone.getText(`@${contact.handle}`).click();
  await phone.confirmDialog('Send invitation');

  await openSetup(contactPhone);
  await contactPhone.getButton('Accept').click();
  await phone.getButton('Send a test alert').click();
  await expect(contactPhone.getText('This is only a test')).toBeVisible();
  await contactPhone.getButton('Got it').click();
  await expect(phone.getText('Seen')).toBeVisible();

  await contactPhone.getButton('Stop alerts from Alex Kim').click();
  await contactPhone.confirmDialog('Stop alerts');
  await expect(phone.getButton('Invite Maya Okafor again')).toBeVisible();
});
