import { useEffect, useRef } from 'react';

import { CardList } from '../../components/CardList';
import { syncNow } from '../../store/syncStore';

const getEntryKey = ({ episode }) => episode.patient.id;

/** A CardList of caseload entries that returns to its top when `scrollResetKey` changes. */
export function PatientCardList({ scrollResetKey, ...listProps }) {
  const listRef = useRef(null);
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);
  return <CardList ref={listRef} keyExtractor={getEntryKey} onRefresh={syncNow} {...listProps} />;
}
