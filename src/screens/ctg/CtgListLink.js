import { useNavigation } from '@react-navigation/native';

import { CTG_LIST_RESOURCE } from '../../api/resources';
import { ListRow } from '../../components/ListRow';
import { useServerList } from '../../hooks/useServerData';
import { t } from '../../i18n';

/** The row that opens the CTG list, with the number of traces that still need a patient. */
export function CtgListLink() {
  const navigation = useNavigation();
  const ctgs = useServerList(CTG_LIST_RESOURCE).data ?? [];
  const count = ctgs.filter(({ status }) => status === 'unlinked').length;
  return (
    <ListRow
      icon="monitor-heart"
      tone="accent"
      title={t('ctg.listTitle')}
      subtitle={count > 0 ? t('ctg.unlinkedCount', { count }) : t('ctg.listSubtitle')}
      onPress={() => navigation.navigate('CtgList')}
    />
  );
}
