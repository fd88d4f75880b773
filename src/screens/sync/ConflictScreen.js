import { withAttentionItem } from './withAttentionItem';
import { z } from 'zod';

import { Banner } from '../../components/Banner';
import { FormScreen } from '../../components/form/FormScreen';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { t } from '../../i18n';
import { joinParts } from '../../i18n/format';
import { showSnackbar } from '../../store/feedbackStore';
import { resolveConflict } from '../../store/syncStore';
import { ConflictField } from './ConflictField';
import { formatRecordName, getFieldName } from './syncText';

function joinPressures(systolic, diastolic) {
  return systolic === null ? null : `${systolic}/${diastolic ?? '–'}`;
}

/** Adds each conflict's schema `name` and form `key`. Systolic and diastolic become one choice. */
function listChoices(conflicts) {
  const diastolic = conflicts.find(({ field }) => field === 'fields.bpDia');
  return conflicts
    .filter((conflict) => conflict !== diastolic)
    .map((conflict, index) => {
      const choice = { ...conflict, key: `choice${index}`, name: getFieldName(conflict.field) };
      if (conflict.field !== 'fields.bpSys') return choice;
      return {
        ...choice,
        name: 'bp',
        localValue: joinPressures(conflict.localValue, diastolic.localValue),
        serverValue: joinPressures(conflict.serverValue, diastolic.serverValue),
      };
    });
}

function Conflict({ item, navigation }) {
  const choices = listChoices(item.conflicts);
  const form = useValidatedForm({
    schema: z.object(
      Object.fromEntries(choices.map(({ key }) => [key, z.enum(['local', 'server'])])),
    ),
    async onSubmit(sideByKey) {
      const sideByField = Object.fromEntries(
        choices.map(({ field, key }) => [field, sideByKey[key]]),
      );
      await resolveConflict(item.id, sideByField, t('sync.conflict.reason'));
      showSnackbar(t('sync.conflict.saved'));
      navigation.popTo('Sync');
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('sync.conflict.title')}
      subtitle={joinParts(item.patient?.name, formatRecordName(item))}
      submitLabel={t('sync.conflict.save')}
    >
      <Banner icon="call-split" message={t('sync.conflict.explanation')} />
      {choices.map((choice) => (
        <ConflictField key={choice.key} conflict={choice} savedAt={item.savedAt} />
      ))}
    </FormScreen>
  );
}

export const ConflictScreen = withAttentionItem(Conflict);
