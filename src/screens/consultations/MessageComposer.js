import { useEffect } from 'react';
import { ActivityIndicator, StyleSheet, TextInput } from 'react-native';

import { zMessageRequest } from '../../api/generated/schemas';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/Button';
import { Row } from '../../components/Layout';
import { OfflineBanner } from '../../components/ServerStates';
import { COLORS, SIZES, SPACING, TEXT_STYLES, TONES } from '../../constants/theme';
import { canSendMessage } from '../../domain/consultations';
import { useServerAction } from '../../hooks/useServerAction';
import { useIsOnline } from '../../hooks/useServerData';
import { t } from '../../i18n';
import { formatError } from '../../i18n/format';
import { sendMessage } from '../../store/consultationActions';
import {
  prepareMessage,
  removeDeliveredText,
  saveMessageText,
  useMessageText,
} from '../../store/messageDrafts';

const MAX_INPUT_HEIGHT = 120;

function ComposerBanner({ isThreadOpen, error }) {
  const isOnline = useIsOnline();
  if (!isThreadOpen) return <Banner tone="amber" message={t('consultations.messages.unsent')} />;
  if (!isOnline) return <OfflineBanner message={t('consultations.offline')} />;
  return error ? <Banner tone="red" message={formatError(error.errors?.[0] ?? error)} /> : null;
}

/** The footer of a thread. Its text is a draft until the thread shows the message. */
export function MessageComposer({ consultation }) {
  const { id, messages } = consultation;
  const isOnline = useIsOnline();
  const text = useMessageText(id);
  const sending = useServerAction(() => sendMessage(id, prepareMessage(id)), {
    hasSnackbar: false,
  });
  const isThreadOpen = canSendMessage(consultation);

  useEffect(() => removeDeliveredText(id, messages), [id, messages]);

  if (!isThreadOpen && !text) {
    return (
      <AppText variant="secondary" isCentered>
        {t('consultations.messages.closed')}
      </AppText>
    );
  }
  return (
    <>
      <ComposerBanner isThreadOpen={isThreadOpen} error={text ? sending.error : null} />
      <Row style={styles.row}>
        <TextInput
          multiline
          aria-label={t('consultations.messages.placeholder')}
          placeholder={t('consultations.messages.placeholder')}
          placeholderTextColor={COLORS.placeholder}
          maxLength={zMessageRequest.shape.text.maxLength}
          value={text}
          onChangeText={(newText) => saveMessageText(id, newText)}
          style={[styles.input, !text && styles.emptyInput]}
        />
        {sending.isRunning ? (
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={TONES.primary.color}
            style={styles.progress}
          />
        ) : (
          <IconButton
            isSolid
            icon="send"
            tone="primary"
            label={t('consultations.messages.send')}
            isDisabled={!isOnline || !isThreadOpen || !text.trim()}
            onPress={sending.runAction}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  input: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    borderWidth: 1,
    borderColor: COLORS.inputBorder,
    borderRadius: SIZES.touchTarget / 2,
    fontSize: TEXT_STYLES.input.fontSize,
    color: COLORS.text,
  },
  emptyInput: { height: SIZES.touchTarget },
  progress: { width: SIZES.touchTarget, height: SIZES.touchTarget },
});
