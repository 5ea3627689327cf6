import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getKindChanges } from '../../domain/itemDraft';
import { ITEM_KINDS } from '../../domain/schemas/item';
import { useItemForm } from '../../hooks/items/useItemForm';
import { useGoBack } from '../../hooks/useGoBack';
import { useCurrentTime } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { reportUnexpectedError } from '../../services/errorReporting';
import ControlledTextField from '../common/ControlledTextField';
import Disclosure from '../common/Disclosure';
import FormScreen from '../common/FormScreen';
import SaveFooter from '../common/SaveFooter';
import SegmentedControl from '../common/SegmentedControl';
import StackHeader from '../common/StackHeader';
import { useDiscardPrompt } from '../common/useDiscardPrompt';
import ItemExtraFields from './ItemExtraFields';
import { KIND_ICONS } from './itemStyles';
import LinkedDocumentField from './LinkedDocumentField';
import ReminderField from './ReminderField';
import ScheduleField from './ScheduleField';

/** Edits `item`, or creates an item of `initialKind` when `item` is null. */
export default function ItemForm({ item, initialKind }) {
  const { t } = useTranslation();
  const { haptics, errorReporter } = useServices();
  const { showToast } = useToast();
  const goBack = useGoBack();
  const now = useCurrentTime();
  const { form, draft, changeDraft, saveDraft, isNew } = useItemForm(item, initialKind);
  const { errors, isDirty, isSubmitting } = form.formState;
  const { discardPrompt, allowLeaving } = useDiscardPrompt(isDirty, { isSaving: isSubmitting });
  const [saveError, setSaveError] = useState(null);
  const [hasExtraFields, setHasExtraFields] = useState(
    draft.description !== '' || draft.tags.length > 0,
  );
  const kindContext = { context: draft.kind };
  const kindOptions = ITEM_KINDS.map((value) => ({
    value,
    label: t(`tasks.kinds.${value}`),
    icon: KIND_ICONS[value],
  }));

  async function saveItem(values) {
    setSaveError(null);
    try {
      if (await saveDraft(values)) {
        allowLeaving();
        goBack();
        showToast(t('tasks.toasts.saved', kindContext));
      }
    } catch (error) {
      setSaveError(error);
      reportUnexpectedError(errorReporter, error);
    }
  }

  function showErrors(fieldErrors) {
    haptics.playWarning();
    if (fieldErrors.description || fieldErrors.tags) {
      setHasExtraFields(true);
    }
  }

  return (
    <FormScreen
      header={
        <StackHeader isModal title={t(isNew ? 'tasks.form.add' : 'tasks.form.edit', kindContext)} />
      }
      footer={
        <SaveFooter
          error={saveError}
          label={t('tasks.form.save', kindContext)}
          isLoading={isSubmitting}
          onPress={form.handleSubmit(saveItem, showErrors)}
        />
      }
    >
      <SegmentedControl
        label={t('tasks.form.kind')}
        options={kindOptions}
        value={draft.kind}
        onChange={(kind) => kind !== draft.kind && changeDraft(getKindChanges(draft, kind, now))}
      />
      <ControlledTextField
        control={form.control}
        name="title"
        label={t('tasks.form.title')}
        hint={t('common.required')}
        placeholder={t('tasks.form.titlePlaceholder', kindContext)}
        autoFocus={isNew}
        autoCapitalize="sentences"
        returnKeyType="done"
      />
      <ScheduleField draft={draft} errors={errors} onChange={changeDraft} />
      <ReminderField
        draft={draft}
        error={errors.reminderOffsetsMin?.message}
        onChange={changeDraft}
      />
      <LinkedDocumentField draft={draft} onChange={changeDraft} />
      <Disclosure
        title={t('tasks.form.more')}
        icon="pricetag-outline"
        isOpen={hasExtraFields}
        onToggle={() => setHasExtraFields(!hasExtraFields)}
      >
        <ItemExtraFields control={form.control} />
      </Disclosure>
      {discardPrompt}
    </FormScreen>
  );
}
