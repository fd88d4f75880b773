import { ActionSheet } from '../../components/BottomSheet';
import { Icon } from '../../components/Icon';
import { getLanguage, LANGUAGE_NAMES, t } from '../../i18n';
import { saveLanguage } from '../../store/languageSetting';
import { runWithFeedback } from '../../store/saveWithFeedback';

export function LanguageSheet({ onClose }) {
  const actions = Object.entries(LANGUAGE_NAMES).map(([language, title]) => {
    const isSelected = language === getLanguage();
    return {
      title,
      role: 'radio',
      'aria-checked': isSelected,
      leading: (
        <Icon
          name={isSelected ? 'radio-button-checked' : 'radio-button-unchecked'}
          tone="primary"
        />
      ),
      onPress: () => runWithFeedback(() => saveLanguage(language)),
    };
  });
  return <ActionSheet title={t('accounts.language')} actions={actions} onClose={onClose} />;
}
