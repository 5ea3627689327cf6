export function createFakeScreenControls() {
  let isBoosted = false;

  return {
    async boostScreen() {
      isBoosted = true;
    },
    async restoreScreen() {
      isBoosted = false;
    },
    isBoosted: () => isBoosted,
  };
}
