import { AppError } from '../../../src/domain/errors';
import { LIMITS } from '../../../src/domain/limits';

/** Throws `limit-exceeded` if `value` is greater than `LIMITS[limit]`. */
export function assertWithinLimit(limit, value) {
  if (value > LIMITS[limit]) {
    throw new AppError('limit-exceeded', `${limit} would be ${value}, above ${LIMITS[limit]}`, {
      details: { limit },
    });
  }
}
