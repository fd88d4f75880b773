import { useState } from 'react';

import { ActionSheet } from '../../components/BottomSheet';
import { IconButton } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { SORT_ORDERS } from '../../domain/patientSorting';
import { t } from '../../i18n';

const SORT_ICONS = { urgency: 'priority-high', edd: 'event', name: 'sort-by-alpha' };

export function SortButton({ sortOrder, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const title = t('patients.sort.title');
  const actions = SORT_ORDERS.map((order) => ({
    role: 'radio',
    'aria-checked': order === sortOrder,
    icon: SORT_ICONS[order],
    title: t(`patients.sort.${order}.title`),
    subtitle: t(`patients.sort.${order}.subtitle`),
    trailing: order === sortOrder ? <Icon name="check" tone="primary" /> : null,
    onPress: () => onChange(order),
  }));
  return (
    <>
      <IconButton icon="sort" label={title} onPress={() => setIsOpen(true)} />
      {isOpen && <ActionSheet title={title} actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
}
