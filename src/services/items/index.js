import { createItemActions } from './itemActions';

export function createItemServices(context) {
  return { items: createItemActions(context) };
}
