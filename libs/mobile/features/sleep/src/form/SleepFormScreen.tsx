import {
  MAX_SLEEP_NOTE_LENGTH,
  sleepLogInputSchema,
  type SleepLog,
  type SleepLogInput,
} from '@covey/domain';
import { useLiveQuery, useNow, useRecordStore, type ScreenProps } from '@covey/mobile/core';
import { MemberField } from '@covey/mobile/member-ui';
import {
  FormScreen,
  FormTextField,
  ListCard,
  ListRow,
  useCommand,
  useDoubleTapGuard,
  useLeaveForm,
  useSchemaForm,
} from '@covey/mobile/ui';
import { createSleepLog, deleteRecord, getSleepLogInput, updateSleepLog } from '@covey/storage';
import Trash from 'lucide-react-native/icons/trash';
import { Controller } from 'react-hook-form';
import { QualityField } from './QualityField';
import { SleepTimeFields } from './SleepTimeFields';

function DeleteRow({ sleepLogId }: { sleepLogId: string }): React.JSX.Element {
  const runCommand = useCommand();
  const leaveForm = useLeaveForm();
  const deleteSleepLog = useDoubleTapGuard(() => {
    const options = { undoMessage: 'Sleep log deleted' };
    if (runCommand((store) => deleteRecord(store, 'SleepLog', sleepLogId), options)) leaveForm();
  });

  return (
    <ListCard>
      <ListRow
        title="Delete sleep log"
        variant="destructive"
        icon={Trash}
        onPress={deleteSleepLog}
      />
    </ListCard>
  );
}

export function SleepFormScreen({ route }: ScreenProps<'SleepForm'>): React.JSX.Element {
  const sleepLogId = route.params?.sleepLogId;
  const isNew = sleepLogId === undefined;
  const store = useRecordStore();
  const initialValues = useLiveQuery(getSleepLogInput, sleepLogId, useNow());
  const form = useSchemaForm(sleepLogInputSchema, initialValues);
  const { control } = form;

  const saveSleepLog = (values: SleepLogInput, baseline: SleepLogInput): SleepLog =>
    isNew ? createSleepLog(store, values) : updateSleepLog(store, sleepLogId, values, baseline);

  return (
    <FormScreen title={isNew ? 'Log sleep' : 'Edit sleep'} form={form} onSave={saveSleepLog}>
      <SleepTimeFields control={control} sleepLogId={sleepLogId} />
      <Controller
        control={control}
        name="quality"
        render={({ field }) => <QualityField value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="memberId"
        render={({ field }) => (
          <MemberField
            label="Who slept"
            noneLabel="Whole system"
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="note"
        label="Notes"
        placeholder="Dreams, waking up, anything to remember"
        characterLimit={MAX_SLEEP_NOTE_LENGTH}
        multiline
      />
      {!isNew && <DeleteRow sleepLogId={sleepLogId} />}
    </FormScreen>
  );
}
