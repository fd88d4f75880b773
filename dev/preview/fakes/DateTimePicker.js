import { format, parse } from 'date-fns';
import { useState } from 'react';

import { BottomSheet } from '../../../src/components/BottomSheet';
import { Button } from '../../../src/components/Button';
import { COLORS, RADII, SPACING } from '../../../src/constants/theme';
import { t } from '../../../src/i18n';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const INPUT_STYLE = {
  margin: `${SPACING.sm}px 0 ${SPACING.lg}px`,
  padding: SPACING.md,
  border: `1px solid ${COLORS.inputBorder}`,
  borderRadius: RADII.input,
  font: '20px Roboto, sans-serif',
};

export function DateTimePicker({ mode, title, value, maximumDate, onConfirm, onDismiss }) {
  const pattern = PATTERNS[mode];
  const [text, setText] = useState(format(value, pattern));
  return (
    <BottomSheet title={title} onClose={onDismiss}>
      <input
        type={mode}
        aria-label={title}
        defaultValue={text}
        max={maximumDate && format(maximumDate, pattern)}
        onChange={(event) => setText(event.target.value)}
        style={INPUT_STYLE}
      />
      <Button
        label={t('common.done')}
        isDisabled={text === ''}
        onPress={() => onConfirm(parse(text, pattern, value))}
      />
    </BottomSheet>
  );
}
