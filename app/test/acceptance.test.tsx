import { screen } from '@testing-library/react-native';
import { selectEntitlement } from '../src/store/selectors';
import { launchApp, pressControl } from './support/launchApp';
import { AUSTRIA, HIGH_RISK_PROFILE } from './support/places';
import { createOnboardedPhone, createTestPhone } from './support/testPhone';

const getFluCard = () => screen.getByRole('button', { name: /, Flu, / });

const createPhoneWithFlu = (flu, options = {}) =>
  createOnboardedPhone({ scores: { 'DE-BY': { flu } }, ...options });

describe('acceptance check', () => {
  it('1. Fresh install', async () => {
    const phone = createTestPhone();
    phone.localeTags = ['de-DE'];
    await launchApp(phone);
    await pressControl('button', 'Weiter');
    expect(screen.getByRole('button', { name: 'Weiter' })).toBeDisabled();

    await pressControl('checkbox');

    expect(screen.getByRole('button', { name: 'Weiter' })).toBeEnabled();
  });

  it('2. Personal score modifiers', async () => {
    await launchApp(
      await createPhoneWithFlu([45], {
        places: [{ profile: HIGH_RISK_PROFILE }],
      }),
    );

    expect(getFluCard()).toHaveTextContent(/High.*70\/100.*Region: Moderate/);
  });

  it('3. Missing input', async () => {
    await launchApp(
      await createOnboardedPhone({ places: [{ region: AUSTRIA }] }),
    );

    expect(getFluCard()).toHaveTextContent(/High.*54\/100/);
  });

  it('4. Rise is immediate', async () => {
    const phone = await createPhoneWithFlu([30, 55]);
    phone.advanceDays(7);

    await launchApp(phone);

    expect(getFluCard()).toHaveTextContent(/High.*55\/100/);
    expect(phone.listAlertTexts()).toEqual([
      'Flu in Bavaria: The regional level rose to High.',
    ]);
  });

  it('5. One week below is not enough', async () => {
    const phone = await createPhoneWithFlu([55, 40]);
    phone.advanceDays(7);

    await launchApp(phone);

    expect(getFluCard()).toHaveTextContent(
      /High.*40\/100.*Stays High until a second lower week/,
    );
    expect(phone.listAlertTexts()).toEqual([]);
  });

  it('6. Second week below confirms the drop', async () => {
    const phone = await createPhoneWithFlu([55, 40, 38]);
    await phone.syncAfterDays(7);
    phone.advanceDays(7);

    await launchApp(phone);

    expect(getFluCard()).toHaveTextContent(/Moderate.*38\/100/);
    expect(phone.listAlertTexts()).toEqual([
      'Flu in Bavaria: The regional level dropped to Moderate.',
    ]);
  });

  it('7. Offline', async () => {
    const phone = await createPhoneWithFlu([45]);
    phone.advanceDays(1);
    phone.feed.isOffline = true;
    phone.billing.isUnreachable = true;

    await launchApp(phone);

    expect(getFluCard()).toHaveTextContent(/Moderate.*45\/100/);
    expect(
      screen.getByText('You are offline. Saved on 8 Jan at 1:00 PM.'),
    ).toBeVisible();
  });

  it('8. Trial expiry', async () => {
    const phone = await createOnboardedPhone({ state: 'trialExpired' });

    await launchApp(phone);

    expect(screen.getByText('Your free week has ended')).toBeVisible();
    expect(phone.getWidgetEntry()).toMatchObject({
      title: 'Unlock to see risk',
      rows: [],
    });
  });

  it('9. Restore', async () => {
    const phone = await createOnboardedPhone({ state: 'trialExpired' });
    phone.billing.restorableState = 'lifetime';
    await launchApp(phone);

    await pressControl('button', 'Restore purchase');

    expect(selectEntitlement(phone.runtime.store.getState()).state).toBe(
      'lifetime',
    );
    expect(getFluCard()).toBeVisible();
  });

  it('10. Delete all local data', async () => {
    const phone = await createOnboardedPhone({
      places: [{ profile: HIGH_RISK_PROFILE }],
    });
    await launchApp(phone);

    await pressControl('button', 'Settings');
    await pressControl('button', 'Delete all local data');
    await pressControl('button', 'Delete');

    expect(screen.getByText('Choose your language')).toBeVisible();
    expect([...phone.storedItems.values()].join()).not.toMatch(
      /75\+|heart|DE-BY/,
    );
  });

  it('11. Notifications denied', async () => {
    const phone = await createOnboardedPhone();
    phone.permission = 'denied';
    await launchApp(phone);
    expect(screen.getByText(/^Alerts are off/)).toBeVisible();

    await pressControl('button', 'Open phone settings');

    expect(phone.device.notifier.openSettings).toHaveBeenCalledTimes(1);
  });
});
