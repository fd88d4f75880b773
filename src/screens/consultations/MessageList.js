import { useIsFocused } from '@react-navigation/native';
import { isSameDay } from 'date-fns';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Column } from '../../components/Layout';
import { COLORS, RADII, SHADOWS, SPACING, TONES } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useServerData';
import { formatTime } from '../../i18n/format';
import { selectIsAppVisible, useAppLockStore } from '../../store/appLockStore';
import { useAuthStore } from '../../store/authStore';
import { useClockStore } from '../../store/clockStore';
import { markConsultationRead } from '../../store/consultationActions';
import { formatInstant } from '../ctg/ctgText';

function MessageBubble({ sender, text, sentAt }) {
  const isOwn = useAuthStore((state) => state.account?.user.id === sender.id);
  const isToday = useClockStore(({ now }) => isSameDay(sentAt, now));
  return (
    <View style={[styles.bubble, isOwn && styles.ownBubble]}>
      {!isOwn && (
        <AppText variant="chip" tone="primary" numberOfLines={1}>
          {sender.name}
        </AppText>
      )}
      <AppText selectable style={isOwn && styles.ownText}>
        {text}
      </AppText>
      <AppText variant="caption" style={[styles.time, isOwn && styles.ownText]}>
        {isToday ? formatTime(sentAt) : formatInstant(sentAt)}
      </AppText>
    </View>
  );
}

/** The question and the messages. The thread is marked as read while they are on screen. */
export function MessageList({ consultation }) {
  const { id, sequenceNumber, unreadCount } = consultation;
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  // The socket still delivers an answer in the background and below the app lock.
  const isAppVisible = useAppLockStore(selectIsAppVisible);
  const shouldMarkRead = isFocused && isAppVisible && isOnline && unreadCount > 0;

  useEffect(() => {
    // After a failure the thread stays unread until it is opened again.
    if (shouldMarkRead) markConsultationRead(id, sequenceNumber).catch(() => {});
  }, [shouldMarkRead, id, sequenceNumber]);

  return (
    <Column gap="sm">
      <MessageBubble
        sender={consultation.midwife}
        text={consultation.question}
        sentAt={consultation.createdAt}
      />
      {consultation.messages.map((message) => (
        <MessageBubble key={message.id} {...message} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '85%',
    alignSelf: 'flex-start',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.row,
    backgroundColor: COLORS.surface,
    ...SHADOWS.card,
  },
  ownBubble: { alignSelf: 'flex-end', backgroundColor: TONES.primary.color },
  ownText: { color: COLORS.onSolid },
  time: { alignSelf: 'flex-end' },
});
