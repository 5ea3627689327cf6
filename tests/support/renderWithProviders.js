import { act, render } from '@testing-library/react-native';
import { createFakeDependencies } from '../../dev/fakes';
import AppProviders from '../../src/components/shell/AppProviders';
import { ServicesProvider } from '../../src/hooks/ServicesProvider';
import { createAppServices } from '../../src/services/createAppServices';

/** Renders `element` in the app's providers, signed out and without routes. Returns the services. */
export async function renderWithProviders(element, dependencyOptions) {
  const appServices = createAppServices(createFakeDependencies(dependencyOptions));
  await appServices.session.waitForAccount();
  render(
    <ServicesProvider appServices={appServices}>
      <AppProviders>{element}</AppProviders>
    </ServicesProvider>,
  );
  await act(async () => {});
  return appServices;
}
