import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addDays, getLocalDate } from '../../src/domain/time';
import { getTheme } from '../../src/theme';
import { chooseDate, choosePdf, listDocuments } from '../support/documentSteps';
import { launchApp } from '../support/launchApp';
import { pressControl } from '../support/screenSteps';

test('a passport that expires in 20 days gets an amber badge and becomes ready', async () => {
  const app = await launchApp({ nowMs: Date.now() });
  const { clock, crypto } = app.dependencies;
  const expiryDate = addDays(getLocalDate(clock.getNowMs(), clock.getTimeZone()), 20);

  await pressControl('Add document');
  fireEvent.changeText(await screen.findByLabelText('Title'), 'My passport');
  await pressControl('Passport', 'radio');
  const bytes = await choosePdf(app);
  await chooseDate('Expires', expiryDate);
  await pressControl('Save document');

  expect(await screen.findByRole('heading', { name: 'My passport' })).toBeOnTheScreen();
  await waitFor(() => expect(listDocuments(app)[0].status).toBe('ready'));
  expect(listDocuments(app)).toMatchObject([{ expiryDate, sha256: crypto.computeSha256(bytes) }]);

  await pressControl('Back');
  const row = await screen.findByRole('button', { name: 'My passport, Passport, 20 days left' });
  expect(row).toBeOnTheScreen();
  expect(screen.getByText('20 days left')).toHaveStyle({
    color: getTheme({ isDark: false }).colors.warning,
  });
});
