import { use } from 'react';
import { ServicesContext } from './ServicesProvider';

export function useServices() {
  return use(ServicesContext);
}
