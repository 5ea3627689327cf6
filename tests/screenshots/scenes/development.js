export const scenes = [
  {
    name: 'account-chooser',
    account: 'signedOut',
    async prepare({ page }) {
      await page.getByRole('button', { name: 'Continue with Google' }).click();
      await page.getByText('Choose a test account').waitFor();
    },
  },
];
