import { fireEvent, screen } from '@testing-library/react-native';
import { createAccountIdentity } from '../support/accounts';
import { createTestDevice } from '../support/createTestDevice';
import { uploadDocument } from '../support/documentSteps';
import { launchApp } from '../support/launchApp';
import { pressControl } from '../support/screenSteps';

test('a recipient with view permission can comment but not replace the file', async () => {
  const owner = createAccountIdentity({ displayName: 'Ana Owner' });
  const recipient = createAccountIdentity({ displayName: 'Ben Recipient' });
  await (await createTestDevice({ account: recipient })).signIn();

  await launchApp({
    account: owner,
    prepare: (device) => uploadDocument(device, { title: 'Family visa' }),
  });
  await pressControl(/^Family visa/);
  await pressControl('Share');
  fireEvent.changeText(await screen.findByLabelText('Their account e-mail'), recipient.email);
  await pressControl('Give access');
  expect(await screen.findByText(`Can view · ${recipient.email}`)).toBeOnTheScreen();
  screen.unmount();

  await launchApp({ account: recipient, url: '/shared' });
  await pressControl(/^Family visa.*Can view/);
  fireEvent.changeText(await screen.findByLabelText('Add a comment'), 'Got it, thank you');
  await pressControl('Send comment');
  expect(await screen.findByText('Got it, thank you')).toBeOnTheScreen();
  expect(screen.getByText('Shared by Ana Owner')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Replace file|Edit|Delete|Share)$/ })).toBeNull();
  screen.unmount();

  await launchApp({ account: owner, url: '/' });
  await pressControl(/^Family visa/);
  expect(await screen.findByText('Got it, thank you')).toBeOnTheScreen();
  expect(screen.getByText('Ben Recipient')).toBeOnTheScreen();
  expect(await screen.findByText('Shared with Ben')).toBeOnTheScreen();
});
