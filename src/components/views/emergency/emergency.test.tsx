import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { pressControl, typeText } from '@/dev/testing/interactions';
import { renderScreens, setUpApp } from '@/dev/testing/renderApp';
import {
  saveMedicalCard,
  useMedicalCardStore,
} from '@/src/store/medicalCardStore';

import { EmergencyScreen } from './EmergencyScreen';
import { MedicalCardEditorScreen } from './MedicalCardEditorScreen';
import { MedicalCardScreen } from './MedicalCardScreen';
import { convertToDetails, convertToDraft } from './medicalCardForm';

const CONTACT_PHONE = '+971501234567';
const TEMPLATE = "Emergency! I am deaf and need help. Text me, don't call.";

let api;
let adapters;

beforeEach(async () => {
  ({ api, adapters } = await setUpApp({ isSignedIn: false }));
});

function renderEmergency() {
  return renderScreens({
    Emergency: EmergencyScreen,
    MedicalCard: MedicalCardScreen,
    MedicalCardEditor: MedicalCardEditorScreen,
  });
}

function storeCard(details = {}) {
  return saveMedicalCard({
    ...convertToDetails(convertToDraft()),
    contactPhone: CONTACT_PHONE,
    ...details,
  });
}

test('the actions show while the server never answers', async () => {
  api.addRoute('get', '/emergency/settings', () => new Promise(() => {}));

  await renderEmergency();

  expect(screen.getByRole('button', { name: 'Share location' })).toBeEnabled();
  expect(screen.queryByText('Text the police')).toBeNull();
});

test('the preset SMS requests no location', async () => {
  await storeCard({ smsTemplate: 'Come home now' });
  await renderEmergency();

  await pressControl('Ready message');

  expect(adapters.emergency.composedMessages).toEqual([
    { recipient: CONTACT_PHONE, text: 'Come home now' },
  ]);
  expect(adapters.emergency.permissionRequestCount).toBe(0);
});

test('the location SMS leads with the template, then the coordinates', async () => {
  await storeCard({ fullName: 'Maryam' });
  await renderEmergency();

  await pressControl('Share location');

  expect(adapters.emergency.composedMessages[0].text.split('\n')).toEqual([
    TEMPLATE,
    'GPS 25.20485,55.27078 (±12m)',
    'https://maps.google.com/?q=25.20485,55.27078',
    'Maryam',
  ]);
});

test('without SMS service the number and the text are shown', async () => {
  adapters.emergency.hasTelephony = false;
  await storeCard({ contactName: 'Mum' });
  await renderEmergency();

  await pressControl('Ready message');

  expect(screen.getByText(TEMPLATE)).toBeOnTheScreen();
  expect(screen.getByText(/\+971 50 123 4567/)).toBeOnTheScreen();
});

test('the contact and a bystander number open the dialer', async () => {
  await storeCard();
  await renderEmergency();

  await pressControl('Call my contact');
  await pressControl(/Ambulance/);

  expect(adapters.emergency.dialedNumbers).toEqual([CONTACT_PHONE, '998']);
});

test('the card shows a common entry in both languages, and an empty list as not recorded', async () => {
  await storeCard({
    bloodType: 'O+',
    allergies: ['بنسلين'],
    conditions: ['Gout'],
  });
  await renderEmergency();

  await pressControl('Medical card');

  expect(screen.getByText('البنسلين')).toBeOnTheScreen();
  expect(screen.getByText('Penicillin')).toBeOnTheScreen();
  expect(screen.getByText('غير مسجّل · Not recorded')).toBeOnTheScreen();
});

test('the card never shows "No known allergies" beside an allergy', async () => {
  await storeCard({ allergies: ['No known allergies', 'Shrimp'] });
  await renderEmergency();

  await pressControl('Medical card');

  expect(screen.getByText('Shrimp')).toBeOnTheScreen();
  expect(screen.queryByText('No known allergies')).toBeNull();
});

test('choosing an allergy replaces "No known allergies" and disables it', async () => {
  await renderEmergency();
  await pressControl('Add a contact');
  await pressControl('No known allergies', 'checkbox');

  await pressControl('Penicillin', 'checkbox');

  expect(screen.getByLabelText('Allergies')).toHaveDisplayValue('Penicillin');
  expect(
    screen.getByRole('checkbox', { name: 'No known allergies' }),
  ).toBeDisabled();
});

test('the editor stores trimmed entries and an E.164 phone, in secure storage only', async () => {
  await renderEmergency();
  await pressControl('Add a contact');
  typeText("Contact's phone", '٠٥٠١٢٣٤٥٦٧');
  typeText('Allergies', ' Shrimp \n\nShrimp\nDust');

  await pressControl('Save');

  expect(useMedicalCardStore.getState().record.value.details).toMatchObject({
    contactPhone: CONTACT_PHONE,
    allergies: ['Shrimp', 'Dust'],
  });
  expect(JSON.stringify(AsyncStorage.setItem.mock.calls)).not.toContain(
    'Shrimp',
  );
});

test('unsaved input returns when the editor opens again', async () => {
  await renderEmergency();
  await pressControl('Add a contact');
  typeText('Medications', 'Ventolin');
  await pressControl('Back');

  await pressControl('Add a contact');

  expect(screen.getByDisplayValue('Ventolin')).toBeOnTheScreen();
});

test('a failed write shows an error and keeps the input', async () => {
  await renderEmergency();
  await pressControl('Add a contact');
  typeText('Medications', 'Ventolin');
  adapters.secureStorage.setItem = () => Promise.reject(new Error('Keychain'));

  await pressControl('Save');

  expect(
    await screen.findByText('Something went wrong. Try again.'),
  ).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Ventolin')).toBeOnTheScreen();
});
