import { screen } from '@testing-library/react-native';
import { updatePreferences } from '../src/store/slices/settingsSlice';
import { launchApp, runAndSettle } from './support/launchApp';
import { createOnboardedPhone } from './support/testPhone';

const chooseLanguage = (phone, language) =>
  phone.runtime.store.dispatch(updatePreferences({ language }));

describe('loading a language', () => {
  it('rewords the widget without a sync', async () => {
    const phone = await createOnboardedPhone();
    await launchApp(phone);
    await runAndSettle(() => chooseLanguage(phone, 'de'));
    expect(phone.getWidgetEntry().rows[0].pathogenName).toBe('Grippe');
  });

  it('ends with the later of two choices, though it loads sooner', async () => {
    const phone = await createOnboardedPhone();
    await launchApp(phone);
    await runAndSettle(() => {
      chooseLanguage(phone, 'de');
      chooseLanguage(phone, 'en');
    });
    expect(screen.getByText('Settings')).toBeVisible();
  });

  it('needs no timer, which Android does not fire in the background', async () => {
    const phone = await createOnboardedPhone();
    phone.localeTags = ['de-DE'];
    jest.useFakeTimers();
    await phone.createRuntime().sync();
    expect(phone.getWidgetEntry().rows[0].pathogenName).toBe('Grippe');
  });

  it("reports unreadable storage in the phone's language", async () => {
    const phone = await createOnboardedPhone();
    phone.localeTags = ['de-DE'];
    jest
      .spyOn(phone.device.storage, 'getItem')
      .mockRejectedValue(new Error('I/O error'));
    await launchApp(phone);
    expect(
      screen.getByText('Ihre Einstellungen ließen sich nicht laden'),
    ).toBeVisible();
  });
});
