import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OFFSET_UNIT_MINUTES, customOffsetSchema } from '../../domain/reminderOffsets';
import Button from '../common/Button';
import ControlledTextField from '../common/ControlledTextField';
import SegmentedControl from '../common/SegmentedControl';

export default function CustomOffsetForm({ isAllDay, onSubmit }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(customOffsetSchema),
    defaultValues: { count: '', unit: isAllDay ? 'day' : 'minute' },
  });
  const submitForm = handleSubmit(({ offsetMin }) => onSubmit(offsetMin));
  const unitOptions = Object.keys(OFFSET_UNIT_MINUTES).map((value) => ({
    value,
    label: t(`tasks.offsets.units.${value}`),
  }));

  return (
    <>
      <ControlledTextField
        control={control}
        name="count"
        label={t('tasks.reminders.customCount')}
        placeholder={t('tasks.reminders.customPlaceholder')}
        inputMode="numeric"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <Controller
        control={control}
        name="unit"
        render={({ field }) => (
          <SegmentedControl
            label={t('tasks.reminders.customUnit')}
            options={unitOptions}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Button label={t('tasks.reminders.addCustom')} onPress={submitForm} />
    </>
  );
}
