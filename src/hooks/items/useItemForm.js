import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { createEditDraft, createItemDraft } from '../../domain/itemDraft';
import { pickWritableFields } from '../../domain/recordTypes';
import { ITEM_SCHEDULE_FIELDS, itemFormSchema } from '../../domain/schemas/item';
import { useCurrentTime } from '../useNow';
import { useServices } from '../useServices';

/** Holds the form of `item`, or of a new item of `kind` when `item` is null. */
export function useItemForm(item, kind) {
  const { crypto, items, reminders, settings } = useServices();
  const now = useCurrentTime();
  const [{ id, original, defaultValues }] = useState(() => {
    const fields = item && pickWritableFields('item', item);
    const reminderStyle = settings.store.getState().defaultStyle;
    return {
      id: item?.id ?? crypto.createId(),
      original: fields,
      defaultValues: fields
        ? createEditDraft(fields)
        : createItemDraft({ kind, reminderStyle }, now),
    };
  });
  const form = useForm({ resolver: zodResolver(itemFormSchema), defaultValues });
  const draft = useWatch({ control: form.control });
  const isSavingRef = useRef(false);

  function changeDraft(changes) {
    for (const [field, value] of Object.entries(changes)) {
      form.setValue(field, value, { shouldDirty: true });
    }
    form.trigger([...ITEM_SCHEDULE_FIELDS, 'reminderOffsetsMin', ...Object.keys(changes)]);
  }

  /** Resolves with true once saved, or with false for a repeated call during or after a save. */
  async function saveDraft(values) {
    if (isSavingRef.current) {
      return false;
    }
    isSavingRef.current = true;
    try {
      // An item deleted on another device while the form was open is saved as a new one.
      const isDeleted = original !== null && item === null;
      await (isDeleted
        ? items.saveDraft(crypto.createId(), values, null)
        : items.saveDraft(id, values, original));
    } catch (error) {
      isSavingRef.current = false;
      throw error;
    }
    if (values.reminderOffsetsMin.length > 0) {
      reminders.requestPermission();
    }
    return true;
  }

  return { form, draft, changeDraft, saveDraft, isNew: original === null };
}
