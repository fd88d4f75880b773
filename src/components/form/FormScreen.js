import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';

import { SPACING } from '../../constants/theme';
import { t } from '../../i18n';
import { formatError } from '../../i18n/format';
import { requestConfirmation } from '../../store/feedbackStore';
import { Banner } from '../Banner';
import { Button, IconButton } from '../Button';
import { Column, Row } from '../Layout';
import { Screen } from '../Screen';
import { FormContext } from './Field';

/** Keeps the title of a card visible above its first field. */
const SCROLL_MARGIN = 56;

function measureTop(view) {
  return new Promise((resolve) => view.measureInWindow((left, top) => resolve(top)));
}

async function scrollToFirstView(scrollView, contentView, views) {
  const [contentTop, ...tops] = await Promise.all([contentView, ...views].map(measureTop));
  scrollView.scrollTo({ y: Math.max(0, Math.min(...tops) - contentTop - SCROLL_MARGIN) });
}

/** The failure of the last submit that belongs to no visible field. */
export function FormErrorBanner({ form }) {
  const error = form.failure?.formError;
  if (!error) return null;
  // A record form writes only to the phone's storage, so an unknown failure is a storage failure.
  const fallbackKey = form.snapshot && error instanceof Error ? 'errors.save_failed' : undefined;
  return <Banner tone="red" message={formatError(error, fallbackKey)} />;
}

function DraftBanner({ form }) {
  async function handleDiscard() {
    const isConfirmed = await requestConfirmation({
      title: t('common.form.discardDraftQuestion'),
      message: t('common.form.discardDraftMessage'),
      confirmLabel: t('common.form.discardDraft'),
      tone: 'red',
    });
    if (isConfirmed) form.discardDraft();
  }

  const discardAction = { label: t('common.form.discardDraft'), onPress: handleDiscard };
  return (
    <Banner icon="history" message={t('common.form.draftRestored')} actions={[discardAction]} />
  );
}

function FormFooter({ form, submitLabel, submitTone }) {
  // The return key of a multiline field adds a line, so the footer offers the way to the next field.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return (
    <>
      <FormErrorBanner form={form} />
      <Row>
        <Column isExpanded>
          <Button
            label={submitLabel}
            tone={submitTone}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </Column>
        {isKeyboardVisible && (
          <IconButton
            icon="keyboard-tab"
            tone="primary"
            label={t('common.form.nextField')}
            onPress={() => KeyboardController.setFocusTo('next')}
          />
        )}
      </Row>
    </>
  );
}

/**
 * A Screen for the `form` of useValidatedForm or useRecordForm. A failed submit scrolls to the first
 * invalid field. Without `submitLabel`, the children hold the button and a FormErrorBanner.
 */
export function FormScreen({ form, submitLabel, submitTone, children, ...screenProps }) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const invalidViews = form.failure?.invalidViews;

  useEffect(() => {
    if (invalidViews?.length > 0)
      scrollToFirstView(scrollRef.current, contentRef.current, invalidViews);
  }, [invalidViews]);

  const footer = submitLabel && (
    <FormFooter form={form} submitLabel={submitLabel} submitTone={submitTone} />
  );
  return (
    <FormContext value={form}>
      {/* In the default mode, Android cannot scroll a short form out from under the keyboard. */}
      <Screen scrollRef={scrollRef} keyboardMode="layout" footer={footer} {...screenProps}>
        <Column ref={contentRef} collapsable={false} gap="md" style={styles.content}>
          {form.isDraftRestored && <DraftBanner form={form} />}
          {children}
        </Column>
      </Screen>
    </FormContext>
  );
}

const styles = StyleSheet.create({
  // The margin cancels the Screen's gap before the keyboard's spacer view.
  content: { flexGrow: 1, marginBottom: -SPACING.md },
});
