import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { saveDocuments } from '../support/documentSteps';
import { launchApp } from '../support/launchApp';
import { pressControl } from '../support/screenSteps';

test('searching "trip" and filtering by visa leaves exactly one document', async () => {
  await launchApp({
    prepare: (device) =>
      saveDocuments(device, [
        { title: 'Japan entry', type: 'visa', tags: ['trip'] },
        { title: 'Flights', type: 'itinerary', tags: ['trip'] },
        { title: 'Residence permit', type: 'visa', tags: ['work'] },
      ]),
  });

  fireEvent.changeText(await screen.findByRole('searchbox'), 'trip');
  await waitFor(() => expect(screen.getAllByTestId('document-row')).toHaveLength(2));
  await pressControl('Filter');
  await pressControl('Visa', 'checkbox');
  await pressControl('Show 1 document');

  expect(await screen.findByTestId('document-row')).toHaveTextContent(/Japan entry/);
  expect(screen.getByRole('button', { name: 'Remove Visa' })).toBeOnTheScreen();
});
