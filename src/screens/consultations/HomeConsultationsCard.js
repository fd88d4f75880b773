import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DividedList } from '../../components/Layout';
import { useOpenConsultations } from '../../hooks/useOpenConsultations';
import { t } from '../../i18n';
import { CtgListLink } from '../ctg/CtgListLink';
import { ConsultationRow } from './ConsultationRow';

const MAX_ROW_COUNT = 3;

export function HomeConsultationsCard() {
  const navigation = useNavigation();
  const consultations = useOpenConsultations();
  const showAllButton = consultations.length > MAX_ROW_COUNT && (
    <Button
      variant="text"
      label={t('consultations.showAll')}
      onPress={() => navigation.navigate('Consultations')}
    />
  );
  return (
    <Card title={t('consultations.homeTitle')} trailing={showAllButton}>
      <DividedList>
        {consultations.slice(0, MAX_ROW_COUNT).map((consultation) => (
          <ConsultationRow key={consultation.id} consultation={consultation} />
        ))}
        <CtgListLink />
      </DividedList>
    </Card>
  );
}
