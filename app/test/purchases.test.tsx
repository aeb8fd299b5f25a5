import { screen } from '@testing-library/react-native';
import { DAY_MS } from '@tidemark/core';
import { AccessibilityInfo, StatusBar } from 'react-native';
import { selectEntitlement } from '../src/store/selectors';
import { launchApp, pressControl, runAndSettle } from './support/launchApp';
import { START_TIME } from './support/snapshots';
import { createOnboardedPhone } from './support/testPhone';

const getEntitlement = phone =>
  selectEntitlement(phone.runtime.store.getState());
const queryFluCard = () => screen.queryByRole('button', { name: /, Flu, / });

describe('paywall', () => {
  it.each([
    ['trial', 'Trial, 7 days left'],
    ['trialExpired', 'Trial ended'],
    ['yearly', 'Yearly plan'],
    ['lifetime', 'Lifetime'],
    ['lapsed', 'Yearly plan ended'],
  ])('leaves Settings open in state %s', async (state, expectedStatus) => {
    const phone = await createOnboardedPhone({ state });
    await launchApp(phone);
    await pressControl('button', 'Settings');
    expect(screen.getByText(expectedStatus)).toBeVisible();
  });

  it("shows the store's prices after a yearly plan lapses", async () => {
    await launchApp(await createOnboardedPhone({ state: 'lapsed' }));
    expect(screen.getByText('Your yearly plan has ended')).toBeVisible();
    expect(screen.getByText('¤12')).toBeVisible();
  });

  it.each([
    'tidemark://home',
    'tidemark://recap',
    'tidemark://pathogen/flu?placeId=1',
  ])('covers the deep link %s', async url => {
    const phone = await createOnboardedPhone({ state: 'trialExpired' });
    phone.initialUrl = url;
    await launchApp(phone);
    expect(screen.getByText('Your free week has ended')).toBeVisible();
    expect(
      screen.queryByText(/Bavaria|Weekly recap/, {
        includeHiddenElements: true,
      }),
    ).toBeNull();
  });

  it.each([
    [{ buyStatus: 'pending' }, /waiting for approval/],
    [{ buyStatus: 'cancelled' }, /was cancelled/],
    [{ isUnreachable: true }, /could not complete/],
  ])('stays and explains a purchase with %j', async (script, expectedText) => {
    const phone = await createOnboardedPhone({ state: 'trialExpired' });
    await launchApp(phone);
    Object.assign(phone.billing, script);
    await pressControl('button', 'Continue');
    expect(screen.getByText(expectedText)).toBeVisible();
    expect(queryFluCard()).toBeNull();
  });

  it('has VoiceOver speak the outcome of a purchase', async () => {
    const phone = await createOnboardedPhone({ state: 'trialExpired' });
    await launchApp(phone);
    await pressControl('button', 'Restore purchase');
    expect(
      AccessibilityInfo.announceForAccessibilityWithOptions,
    ).toHaveBeenLastCalledWith(expect.stringContaining('no active purchase'), {
      queue: true,
    });
  });

  it('leaves the status bar readable when the trial ends on Settings', async () => {
    const phone = await createOnboardedPhone({ state: 'trial' });
    await launchApp(phone);
    await pressControl('button', 'Settings');
    await runAndSettle(() => phone.syncAfterDays(8));
    expect(
      screen.UNSAFE_getAllByType(StatusBar).map(({ props }) => props.barStyle),
    ).toEqual(['dark-content']);
  });

  it('unlocks when a pending purchase completes later', async () => {
    const phone = await createOnboardedPhone({ state: 'trialExpired' });
    await launchApp(phone);
    await runAndSettle(() => phone.billing.completePendingPurchase('yearly'));
    expect(queryFluCard()).toBeVisible();
  });

  it('asks to connect, and sells nothing, after 14 days without the store', async () => {
    const phone = await createOnboardedPhone({ state: 'yearly' });
    phone.billing.isUnreachable = true;
    phone.advanceDays(14.1);
    await launchApp(phone);
    expect(screen.getByText('Connect to confirm your purchase')).toBeVisible();
    expect(screen.queryByText(/Lifetime|prices/)).toBeNull();
  });

  it('does not ask to connect while the first check in 15 days is running', async () => {
    const phone = await createOnboardedPhone({ state: 'lifetime' });
    const readPurchase = phone.billing.getEntitlement;
    phone.billing.getEntitlement = () =>
      new Promise(resolve => setTimeout(resolve, 3000)).then(readPurchase);
    phone.advanceDays(15);
    await launchApp(phone);
    expect(screen.queryByText('Connect to confirm your purchase')).toBeNull();

    await runAndSettle(() => {}, 3000);

    expect(queryFluCard()).toBeVisible();
  });

  it("does not appear when a lifetime owner's store answers empty once", async () => {
    const phone = await createOnboardedPhone({ state: 'lifetime' });
    phone.billing.state = 'trialExpired';
    phone.advanceDays(10);
    await launchApp(phone);
    expect(queryFluCard()).toBeVisible();
  });
});

describe("the phone's clock", () => {
  it('gains no trial time when set back', async () => {
    const phone = await createOnboardedPhone({ state: 'trial' });
    await phone.syncAfterDays(8);
    phone.time = START_TIME;
    phone.feed.isOffline = true;
    await phone.createRuntime().sync();
    expect(getEntitlement(phone).state).toBe('trialExpired');
  });

  it('keeps a buyer unlocked while it is a month fast', async () => {
    const phone = await createOnboardedPhone({ state: 'lifetime' });
    phone.time += 30 * DAY_MS;
    await phone.runtime.sync();
    expect(getEntitlement(phone).isLocked).toBe(false);
  });

  it('gains no days without the store by having been fast', async () => {
    const phone = await createOnboardedPhone({ state: 'yearly' });
    phone.time += 30 * DAY_MS;
    await phone.runtime.sync();
    phone.time = START_TIME;
    phone.billing.isUnreachable = true;
    await phone.runtime.sync();

    await phone.syncAfterDays(15);

    expect(getEntitlement(phone).needsVerification).toBe(true);
  });

  it('leaves refresh and the trial intact after a sync in 2037', async () => {
    const phone = await createOnboardedPhone({ state: 'trial' });
    phone.time = Date.parse('2037-01-08');
    const systemClock = jest.spyOn(Date, 'now').mockReturnValue(phone.time);
    await phone.runtime.sync();
    systemClock.mockRestore();
    phone.time = START_TIME;
    phone.feed.requests = [];

    await phone.runtime.sync();

    expect(phone.feed.requests).toContain('DE-BY/snapshots');
    expect(getEntitlement(phone)).toMatchObject({
      state: 'trial',
      trialDaysLeft: 7,
    });
  });
});
