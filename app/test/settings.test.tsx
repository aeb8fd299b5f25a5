import { screen } from '@testing-library/react-native';
import { launchApp, pressControl, runAndSettle } from './support/launchApp';
import { BAVARIA, BERLIN, HIGH_RISK_PROFILE } from './support/places';
import { createOnboardedPhone } from './support/testPhone';

describe("another place's link over an unsaved profile", () => {
  const openLinkOverForm = async () => {
    const phone = await createOnboardedPhone({
      places: [
        { label: 'Mum', profile: HIGH_RISK_PROFILE },
        { region: BERLIN },
      ],
    });
    await launchApp(phone);
    await pressControl('button', 'Settings');
    await pressControl('button', /^Profile/);
    await pressControl('checkbox', /Diabetes/);
    await runAndSettle(() =>
      phone.links.emit('tidemark://pathogen/flu?placeId=1'),
    );
    return phone;
  };

  it('leaves Save writing to the place being edited', async () => {
    const phone = await openLinkOverForm();
    await pressControl('button', 'Save');
    expect(phone.runtime.store.getState().places.items).toMatchObject([
      { label: 'Mum', region: BAVARIA, profile: HIGH_RISK_PROFILE },
      { region: BERLIN, profile: { conditions: ['diabetes'] } },
    ]);
  });

  it('opens no dialog, which iOS could not present over a sheet', async () => {
    await openLinkOverForm();
    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });
});

describe('with no language chosen', () => {
  it("follows a change of the phone's language in the same process", async () => {
    const phone = await createOnboardedPhone();
    await launchApp(phone);
    phone.localeTags = ['de-AT'];
    await runAndSettle(phone.runtime.sync);
    expect(screen.getByText('Bayern')).toBeVisible();
  });
});
