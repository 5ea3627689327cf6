import { LIMITS } from '../../../domain/limits';

function describeMaxLength(maxLength) {
  return `Use ${maxLength.toLocaleString('en')} characters or fewer`;
}

export default {
  titleRequired: 'Enter a title',
  titleTooLong: describeMaxLength(LIMITS.titleLength),
  documentTitleTooLong: describeMaxLength(LIMITS.documentTitleLength),
  documentNumberTooLong: describeMaxLength(LIMITS.documentNumberLength),
  descriptionTooLong: describeMaxLength(LIMITS.descriptionLength),
  noteTooLong: describeMaxLength(LIMITS.noteBodyLength),
  folderNameRequired: 'Enter a name',
  folderNameTooLong: describeMaxLength(LIMITS.folderNameLength),
  dateInvalid: 'Choose a valid date',
  tagTooLong: `A tag can have up to ${LIMITS.tagLength} characters`,
  tooManyTags: `You can add up to ${LIMITS.tagCount} tags`,
  tooManyReminders: `You can add up to ${LIMITS.reminderOffsetCount} reminders`,
  reminderOffsetTooLarge: 'A reminder can be up to a year before',
};
