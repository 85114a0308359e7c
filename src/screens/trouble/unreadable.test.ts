import { screen } from '@testing-library/react-native';
import { tap } from '../../../dev/testing/gestures';
import { launchSignedIn, restartApp } from '../../../dev/testing/renderApp';

async function restartWithBrokenStorage() {
  const phone = await launchSignedIn();
  phone.storage.setBroken(true);
  await restartApp(phone);
  return phone;
}

it('says so when the phone cannot read its store', async () => {
  await restartWithBrokenStorage();
  expect(screen.getByText("Couldn't open your entries")).toBeOnTheScreen();
});

it('opens the store on a retry', async () => {
  const phone = await restartWithBrokenStorage();
  phone.storage.setBroken(false);
  await tap('Try again');
  expect(await screen.findByText('Good morning')).toBeOnTheScreen();
});
