import { countCalls } from './countCalls';

/** Prompts succeed unless results have been queued. */
export function createFakeBiometrics() {
  const queuedResults = [];
  const promptTitles = [];
  let securityLevel = 'biometric';
  let defaultResult = 'success';

  return {
    ...countCalls({
      getSecurityLevel: async () => securityLevel,
      async authenticate(promptTitle) {
        if (securityLevel === 'none') {
          return 'unavailable';
        }
        promptTitles.push(promptTitle);
        return queuedResults.shift() ?? defaultResult;
      },
    }),
    promptTitles,
    setSecurityLevel(level) {
      securityLevel = level;
    },
    /** Each result answers one prompt. A promise keeps that prompt open until it settles. */
    queueResults(...results) {
      queuedResults.push(...results);
    },
    setDefaultResult(result) {
      defaultResult = result;
    },
  };
}
