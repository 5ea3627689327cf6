import { useEffect, useState } from 'react';
import { useServices } from '../useServices';

/** Returns whether a face or fingerprint is enrolled, or null until the phone has answered. */
export function useHasBiometrics() {
  const { errorReporter, noteLocks } = useServices();
  const [hasBiometrics, setHasBiometrics] = useState(null);

  useEffect(() => {
    noteLocks.hasBiometrics().then(setHasBiometrics, errorReporter.report);
  }, [errorReporter, noteLocks]);

  return hasBiometrics;
}
