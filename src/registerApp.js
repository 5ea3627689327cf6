import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { ServicesProvider } from './hooks/ServicesProvider';
import { createAppServices } from './services/createAppServices';
import { registerBackgroundTasks } from './services/reminders/backgroundTasks';

/**
 * Starts the app on `dependencies` and returns its services. Call it at module scope: the system
 * runs background tasks without rendering anything.
 */
export function registerApp(dependencies) {
  const appServices = createAppServices(dependencies);
  registerBackgroundTasks(appServices);

  function App() {
    return (
      <ServicesProvider appServices={appServices}>
        <ExpoRoot context={require.context('../app')} />
      </ServicesProvider>
    );
  }
  registerRootComponent(App);
  return appServices;
}
