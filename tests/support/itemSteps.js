import { pressControl } from './screenSteps';

export async function addReminder(presetName) {
  await pressControl('Add reminder');
  await pressControl(presetName, 'radio');
}
