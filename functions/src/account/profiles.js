import { AppError } from '../../../src/domain/errors';

/** Returns whether `profile` exists and its account has not been deleted. */
export function isProfileActive(profile) {
  return profile !== null && profile.deletionRequestedAt === null;
}

export function createAccountDeletedError(userId) {
  return new AppError('account-deleted', `The account ${userId} is deleted`);
}

/** Checks the caller's own profile. In a transaction, this orders a write against deletion. */
export function assertOwnProfileActive(profile, userId) {
  if (profile === null) {
    throw new AppError('profile-missing', `createProfile has not been called for ${userId}`);
  }
  if (!isProfileActive(profile)) {
    throw createAccountDeletedError(userId);
  }
}
